import TextGrowthContext from "../../context/TextGrowthContext";
import { textGrowth } from "../../utils/styles/theme";

/** Marks a bar or a grid that can neither scroll away nor wrap. Its text grows less. */
const Pinned = ({ children }) => (
	<TextGrowthContext value={textGrowth.pinned}>{children}</TextGrowthContext>
);

export default Pinned;
