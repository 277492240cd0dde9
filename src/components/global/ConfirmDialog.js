import { useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Modal } from "react-native-paper";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppButton from "./AppButton";
import AppText from "./AppText";
import Pinned from "./Pinned";

/** A question. It is drawn over the page, since iOS loses a native modal that follows another. */
const ConfirmDialog = ({
	question: { title, message, action, dismiss, destructive },
	onAnswer,
}) => {
	const { t } = useTranslation();
	const { top, bottom } = useSafeAreaInsets();
	const maxHeight = useSafeAreaFrame().height - top - bottom - 2 * space.m;
	const heading = useRef(null);
	useLayoutEffect(() => {
		Keyboard.dismiss();
		// Once it is drawn, a phone moves its screen reader's focus, and a browser its own.
		const timer = setTimeout(() => {
			AccessibilityInfo.sendAccessibilityEvent?.(heading.current, "focus");
			heading.current.focus();
		});
		return () => clearTimeout(timer);
	}, [title]);

	return (
		<Modal
			visible
			overlayAccessibilityLabel={t("close")}
			onDismiss={() => onAnswer(false)}
			contentContainerStyle={styles.frame}
		>
			<View
				role="alertdialog"
				aria-modal
				aria-label={title}
				style={[styles.content, { maxHeight }]}
			>
				<ScrollView
					tabIndex={0}
					alwaysBounceVertical={false}
					persistentScrollbar
					contentContainerStyle={[layout.stack, styles.texts]}
				>
					<AppText ref={heading} tabIndex={-1} role="heading" variant="title">
						{title}
					</AppText>
					<AppText color={colors.muted}>{message}</AppText>
				</ScrollView>
				<Pinned>
					<AppButton
						label={action}
						variant={destructive ? "danger" : "primary"}
						onPress={() => onAnswer(true)}
					/>
					<AppButton
						label={dismiss ?? t("cancel")}
						variant="outline"
						onPress={() => onAnswer(false)}
					/>
				</Pinned>
			</View>
		</Modal>
	);
};

const styles = StyleSheet.create({
	frame: {
		marginHorizontal: sizes.gutter,
		borderRadius: sizes.sheetRadius,
		backgroundColor: colors.card,
	},
	content: { padding: sizes.gutter, gap: space.s },
	texts: { paddingTop: space.xs, paddingBottom: space.s },
});

export default ConfirmDialog;
