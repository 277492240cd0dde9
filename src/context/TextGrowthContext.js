import { createContext } from "react";
import { textGrowth } from "../utils/styles/theme";

/** How far the text in a part of the screen may grow. */
export default createContext(textGrowth.most);
