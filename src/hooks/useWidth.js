import { useState } from "react";

/** `[width, onLayout]` for a view. A hidden screen measures nothing, which is ignored. */
const useWidth = () => {
	const [width, setWidth] = useState(0);
	return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
};

export default useWidth;
