import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useConfirm } from "../../context/AppContext";
import TextGrowthContext from "../../context/TextGrowthContext";
import { discardQuestion } from "../../hooks/useDiscardGuard";
import layout from "../../utils/styles/layout";
import { colors, sizes, space, textGrowth } from "../../utils/styles/theme";
import AppText from "./AppText";
import FeedbackHost from "./FeedbackHost";
import FormScroll from "./FormScroll";
import IconButton from "./IconButton";
import Pinned from "./Pinned";

// Or the page under the sheet would scroll to a field that is not on it.
const keepToSheet = (event) => event.stopPropagation();

/**
 * A sheet from the bottom, open for as long as it is mounted. A `tall` one leaves scrolling to its
 * content. While `dirty`, it asks before closing. It is away while another screen covers its own,
 * so what is typed belongs in the state of whoever renders it.
 */
const SheetModal = ({ title, onClose, footer, tall, dirty, children }) => {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const paddingBottom = Math.max(insets.bottom, space.m);
	const confirm = useConfirm();
	const focused = useIsFocused();
	const close = async () => {
		if (!dirty || (await confirm(discardQuestion(t)))) onClose();
	};

	if (!focused) return null;
	return (
		<Modal
			transparent
			animationType="fade"
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			onRequestClose={close}
		>
			<FeedbackHost>
				<KeyboardAvoidingView
					behavior="padding"
					keyboardVerticalOffset={space.m - paddingBottom}
					style={[styles.backdrop, { paddingTop: insets.top + space.xl }]}
				>
					<Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
					<View
						onFocus={keepToSheet}
						onAccessibilityEscape={close}
						style={[styles.sheet, tall && layout.fill, { paddingBottom }]}
					>
						<View style={[layout.row, styles.header]}>
							<Pinned>
								<AppText role="heading" variant="title" style={layout.fill}>
									{title}
								</AppText>
							</Pinned>
							<IconButton icon={X} label={t("close")} onPress={close} />
						</View>
						{/* A sheet that opens from a header or a footer is not pinned with it. */}
						<TextGrowthContext value={textGrowth.most}>
							{tall ? (
								<View style={[layout.fill, styles.body]}>{children}</View>
							) : (
								<FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
							)}
						</TextGrowthContext>
						{footer && (
							<View style={[layout.gutter, styles.footer]}>
								<Pinned>{footer}</Pinned>
							</View>
						)}
					</View>
				</KeyboardAvoidingView>
			</FeedbackHost>
		</Modal>
	);
};

const styles = StyleSheet.create({
	backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
	sheet: {
		flexShrink: 1,
		backgroundColor: colors.card,
		borderTopLeftRadius: sizes.sheetRadius,
		borderTopRightRadius: sizes.sheetRadius,
	},
	header: { paddingLeft: sizes.gutter, paddingRight: space.s, paddingTop: space.m },
	footer: { paddingTop: space.s, gap: space.s },
	body: {
		paddingHorizontal: sizes.gutter,
		paddingTop: space.s,
		paddingBottom: space.m,
		gap: space.m,
	},
});

export default SheetModal;
