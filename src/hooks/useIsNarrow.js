import useTextScale from "./useTextScale";

const USUAL_WIDTH = 370;

/** Whether a line holds less text than usual: on a small phone, or with large type. */
const useIsNarrow = () => useTextScale().room < USUAL_WIDTH;

export default useIsNarrow;
