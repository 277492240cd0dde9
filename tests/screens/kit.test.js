import { render, screen, waitFor, within } from "@testing-library/react-native";
import { AccessibilityInfo, Animated } from "react-native";
import usePulse from "../../src/hooks/usePulse";
import { press, renderApp } from "./renderApp";

test("a question takes the screen reader's focus, and hides the page until it is answered", async () => {
	await renderApp({ path: "profile", user: {} });
	await press("Sign out");
	await waitFor(() =>
		expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
			expect.anything(),
			"focus",
		),
	);
	const tab = screen.getByRole("tab", { name: "Profile", includeHiddenElements: true });
	const lineage = (view) => (view ? [view, ...lineage(view.parent)] : []);
	expect(lineage(tab).some(({ props }) => props["aria-hidden"])).toBe(true);

	await press("Cancel");
	expect(screen.getByRole("tab", { name: "Profile" })).toBeSelected();
});

test("a page's text grows to twice its size, and its header's less", async () => {
	await renderApp({ path: "profile", user: {} });
	const growthOf = ({ props }) => props.maxFontSizeMultiplier;
	const row = await screen.findByRole("button", { name: "Sign out" });
	expect(growthOf(within(row).getByText("Sign out"))).toBe(2);
	expect(growthOf(await screen.findByRole("heading", { name: "Test Guest" }))).toBe(1.3);
});

test.each([
	[false, 1],
	[true, 0],
])("with reduced motion %s, a skeleton's pulse starts %i times", async (reduced, times) => {
	const pulse = { start: jest.fn(), stop: jest.fn() };
	jest.spyOn(Animated, "loop").mockReturnValueOnce(pulse);
	AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(reduced);
	const Pulsing = () => <Animated.View style={{ opacity: usePulse() }} />;
	await render(<Pulsing />);
	await screen.unmount();
	expect(pulse.start).toHaveBeenCalledTimes(times);
	expect(pulse.stop).toHaveBeenCalledTimes(1);
});
