/**
 * Runs in the page, so it can use nothing from outside itself. Returns the `texts` of the layer in
 * front, spoken ones too, and the `faults` of its layout.
 */
export const measureLayout = ({ target, safeArea }) => {
	const SLACK = 1.5;
	const CONTROLS = ["button", "checkbox", "radio", "switch", "tab", "link"]
		.map((role) => `[role=${role}]`)
		.concat("button", "input", "textarea")
		.join();
	const front = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
	const faults = [];
	const texts = [];
	const report = (fault, text) => faults.push(`${fault}: ${text.trim().slice(0, 60)}`);

	const once =
		(measure, known = new Map()) =>
		(element) =>
			known.get(element) ?? known.set(element, measure(element)).get(element);
	const styleOf = once(getComputedStyle);
	const edgesOf = once((element) => element.getBoundingClientRect());
	const lineage = once((element) => (element ? [element, ...lineage(element.parentElement)] : []));
	const isCoveredScreen = (element) =>
		element.matches("[aria-hidden=true], [inert]") && element.offsetHeight > innerHeight / 2;
	const isShown = (element) =>
		element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
		!lineage(element).some(isCoveredScreen);
	const scrolls = (element, axis) => /auto|scroll/.test(styleOf(element)[axis]);
	const boxesOf = (node, start = 0, end = node.length) => {
		const range = new Range();
		range.setStart(node, start);
		range.setEnd(node, end);
		return [...range.getClientRects()];
	};

	/** Whether a box leaves a view that clips it or is drawn around it, short of one that moves. */
	const sticksOut = (element, box, axis, [from, to]) => {
		for (const frame of lineage(element)) {
			if (scrolls(frame, axis)) return false;
			const style = styleOf(frame);
			const edges = edgesOf(frame);
			const isEdge = style[axis] !== "visible" || style.backgroundColor !== "rgba(0, 0, 0, 0)";
			if (isEdge && (box[from] < edges[from] - SLACK || box[to] > edges[to] + SLACK)) return true;
			// A carousel's slide, a map's pin or a field's floating label.
			if (style.position === "absolute" && style.transform !== "none") return false;
		}
		return false;
	};

	const leavesSafeArea = (element, { top, bottom }) =>
		!lineage(element).some((frame) => scrolls(frame, "overflowY")) &&
		(top < safeArea.top - SLACK || bottom > innerHeight - safeArea.bottom + SLACK);

	const checkText = (node) => {
		const element = node.parentElement;
		// A font's own box may be taller than its line, so only the letters count.
		const reach = parseFloat(styleOf(element).fontSize) * 0.35;
		for (const { 0: word, index } of node.data.matchAll(/[^\s/\-–—·]+/g)) {
			const boxes = boxesOf(node, index, index + word.length).map(({ left, right, y, height }) => ({
				left,
				right,
				top: y + height / 2 - reach,
				bottom: y + height / 2 + reach,
			}));
			const isClipped = boxes.some(
				(box) =>
					sticksOut(element, box, "overflowX", ["left", "right"]) ||
					sticksOut(element, box, "overflowY", ["top", "bottom"]),
			);
			if (isClipped) report("clipped text", element.textContent);
			else if (boxes.some((box) => leavesSafeArea(element, box)))
				report("outside the safe area", element.textContent);
		}
		const prose = node.data.replace(/\S+@\S+/g, (address) => " ".repeat(address.length));
		for (const { 0: word, index } of prose.matchAll(/[\p{L}\d]+(?:[:.,]\d+)?/gu)) {
			const boxes = boxesOf(node, index, index + word.length);
			if (boxes.some(({ top }) => top > boxes[0].top + reach)) report("broken word", word);
		}
	};

	const checkControl = (element) => {
		const box = element.getBoundingClientRect();
		const name = element.ariaLabel ?? element.textContent;
		if (Math.min(box.width, box.height) < target - SLACK)
			report(`small target (${Math.round(box.width)}×${Math.round(box.height)})`, name);
		const isBackdrop = box.height >= innerHeight;
		if (
			!isBackdrop &&
			leavesSafeArea(element, box) &&
			!sticksOut(element, box, "overflowY", ["top", "bottom"])
		)
			report("outside the safe area", name);
		if (element.matches("input:placeholder-shown")) {
			const pen = new OffscreenCanvas(1, 1).getContext("2d");
			const { font, paddingLeft, paddingRight } = styleOf(element);
			pen.font = font;
			const room = element.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
			if (pen.measureText(element.placeholder).width > room + SLACK)
				report("clipped placeholder", element.placeholder);
		}
	};

	for (const element of [front, ...front.querySelectorAll(":not(svg *, script)")]) {
		const nodes = [...element.childNodes].filter((node) => node instanceof Text);
		const isControl = element.matches(CONTROLS);
		if (!(nodes.length > 0 || isControl || element.ariaLabel) || !isShown(element)) continue;
		texts.push(element.ariaLabel ?? "", ...nodes.map(({ data }) => data));
		nodes.forEach(checkText);
		if (isControl) checkControl(element);
	}
	return { texts, faults };
};
