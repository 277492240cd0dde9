import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppButton from "./AppButton";
import AppText from "./AppText";

const ConfirmDialog = ({
	question: { title, message, action, dismiss, destructive },
	onAnswer,
}) => {
	const { t } = useTranslation();
	return (
		<Dialog visible onDismiss={() => onAnswer(false)}>
			<View role="alertdialog" aria-label={title} style={styles.content}>
				<AppText role="heading" variant="title">
					{title}
				</AppText>
				<AppText color={colors.muted} style={styles.message}>
					{message}
				</AppText>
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
			</View>
		</Dialog>
	);
};

const styles = StyleSheet.create({
	content: { paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter, gap: space.s },
	message: { marginBottom: space.s },
});

export default ConfirmDialog;
