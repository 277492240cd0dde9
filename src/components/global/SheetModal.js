import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { discardQuestion } from "../../hooks/useDiscardGuard";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "./AppText";
import ConfirmDialog from "./ConfirmDialog";
import IconButton from "./IconButton";

/**
 * A sheet from the bottom, open for as long as it is mounted. A `tall` one leaves scrolling to its
 * content. While `dirty`, it asks before closing.
 */
const SheetModal = ({ title, onClose, footer, tall, dirty, children }) => {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const [asking, setAsking] = useState(false);
	const close = () => (dirty ? setAsking(true) : onClose());

	return (
		<Modal
			transparent
			animationType="fade"
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			onRequestClose={close}
		>
			<KeyboardAvoidingView
				behavior="padding"
				style={[styles.backdrop, { paddingTop: insets.top + space.xl }]}
			>
				<Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
				<View
					style={[
						styles.sheet,
						tall && layout.fill,
						{ paddingBottom: Math.max(insets.bottom, space.m) },
					]}
				>
					<View style={[layout.row, styles.header]}>
						<AppText role="heading" variant="title" style={layout.fill}>
							{title}
						</AppText>
						<IconButton icon={X} label={t("close")} onPress={close} />
					</View>
					{tall ? (
						<View style={[layout.fill, styles.body]}>{children}</View>
					) : (
						<ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
							{children}
						</ScrollView>
					)}
					{footer && <View style={[layout.gutter, layout.stack]}>{footer}</View>}
				</View>
			</KeyboardAvoidingView>
			{asking && (
				<ConfirmDialog
					question={discardQuestion(t)}
					onAnswer={(agreed) => (agreed ? onClose() : setAsking(false))}
				/>
			)}
		</Modal>
	);
};

const styles = StyleSheet.create({
	backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
	sheet: {
		flexShrink: 1,
		backgroundColor: colors.card,
		borderTopLeftRadius: 20,
		borderTopRightRadius: 20,
	},
	header: { paddingLeft: sizes.gutter, paddingRight: space.s, paddingTop: space.m },
	body: {
		paddingHorizontal: sizes.gutter,
		paddingTop: space.s,
		paddingBottom: space.m,
		gap: space.m,
	},
});

export default SheetModal;
