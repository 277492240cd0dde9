import { useFormikContext } from "formik";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useSubmitKey from "../../hooks/useSubmitKey";
import { colors, sizes, space } from "../../utils/styles/theme";
import FormField from "../global/FormField";
import IconButton from "../global/IconButton";

/** A form's last field, which can be shown in the clear. `isNew` is for choosing a password. */
const PasswordField = ({ isNew, ...props }) => {
	const { t } = useTranslation("account");
	const submitKey = useSubmitKey(useFormikContext());
	const [shown, setShown] = useState(false);
	return (
		<View>
			<FormField
				name="password"
				label={t("password")}
				hint={isNew && t("passwordHint")}
				secureTextEntry={!shown}
				autoComplete={isNew ? "new-password" : "current-password"}
				autoCapitalize="none"
				autoCorrect={false}
				contentStyle={styles.text}
				{...submitKey}
				{...props}
			/>
			<IconButton
				icon={shown ? EyeOff : Eye}
				label={shown ? t("hidePassword") : t("showPassword")}
				color={colors.muted}
				onPress={() => setShown(!shown)}
				style={styles.eye}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	text: { paddingRight: sizes.target + space.s },
	eye: { position: "absolute", top: 9, right: space.xs, zIndex: 2 },
});

export default PasswordField;
