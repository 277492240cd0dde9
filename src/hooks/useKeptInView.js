import { useMemo } from "react";
import { space } from "../utils/styles/theme";

// A hint or an error stands under its field.
const ROOM_BELOW = space.xl;
const ROOM_ABOVE_AN_ERROR = 180;

const boxOf = (view) =>
	new Promise((resolve) =>
		view?.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
	);

/**
 * Keeps fields in view in the ScrollView or FlatList of a ref. Its `handlers` follow the focused
 * field when the keyboard shortens the list, which iOS leaves undone. `showError(view)` scrolls to
 * the topmost of the errors that are reported together.
 */
const useKeptInView = (ref) =>
	useMemo(() => {
		let focused = null;
		let room = 0;
		let errors = [];

		/** `wanted(frame, boxes)` gives the span to show, if any. Its bottom counts most. */
		const reveal = async (views, wanted) => {
			const list = ref.current?.getNativeScrollRef();
			const [frame, content, ...boxes] = await Promise.all(
				[list, list?.getInnerViewRef(), ...views].map(boxOf),
			);
			const span = wanted(frame, boxes);
			if (!span) return;
			const shift = Math.max(
				span.bottom + ROOM_BELOW - frame.bottom,
				Math.min(0, span.top - frame.top),
			);
			if (shift !== 0) list.scrollTo({ y: Math.max(0, frame.top - content.top + shift) });
		};

		const showFirstError = () => {
			reveal(errors, (_frame, boxes) => {
				const [first] = boxes.sort((a, b) => a.top - b.top);
				return { ...first, top: first.top - ROOM_ABOVE_AN_ERROR };
			});
			errors = [];
		};

		const showError = (view) => {
			// The footer grows by its notice now, which must not lead back to the focused field.
			focused = null;
			if (errors.push(view) === 1) setTimeout(showFirstError);
		};

		const onLayout = ({ nativeEvent: { layout } }) => {
			const before = room;
			room = layout.height;
			if (!focused || room >= before) return;
			// A field that was scrolled away stays away, and in a very tall one the cursor leads.
			reveal([focused], (frame, [field]) => {
				const wasInView = field.bottom > frame.top && field.top < frame.top + before;
				return focused && wasInView && field.bottom - field.top < room && field;
			});
		};

		return {
			showError,
			handlers: {
				onLayout,
				onFocus: (event) => void (focused = event.target),
				onBlur: (event) => {
					if (event.target === focused) focused = null;
				},
			},
		};
	}, [ref]);

export default useKeptInView;
