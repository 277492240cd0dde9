import { setStatus } from "./setStatus.js";

export default setStatus("unpublished");
