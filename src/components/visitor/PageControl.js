import { useTranslation } from "react-i18next";
import { View } from "react-native";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const STEPS = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };

/** A carousel's page indicator, by which screen readers and keyboards turn its pages. */
const PageControl = ({ label, index, total, onChange, ...props }) => {
	const { t } = useTranslation("guide");
	const step = (name) => {
		const next = index + STEPS[name];
		if (next >= 0 && next < total) onChange(next);
	};
	return (
		<View
			accessible
			tabIndex={0}
			accessibilityRole="adjustable"
			aria-label={label}
			aria-valuemin={1}
			aria-valuemax={total}
			aria-valuenow={index + 1}
			aria-valuetext={t("pageCount", { number: index + 1, total })}
			accessibilityActions={ACTIONS}
			onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
			onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
			{...props}
		/>
	);
};

export default PageControl;
