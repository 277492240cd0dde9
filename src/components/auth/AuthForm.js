import { FormikProvider } from "formik";
import { StyleSheet, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { colors, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import FormSubmit from "../global/FormSubmit";
import IconTile from "../global/IconTile";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";

/** The frame of an account form. `submit` holds the props of its button. */
const AuthForm = ({ form, title, icon, intro, submit, children }) => {
	const { isLarge } = useTextScale();
	return (
		<FormikProvider value={form}>
			<Screen white header={<ScreenHeader title={title} />} footer={<FormSubmit {...submit} />}>
				<View style={[layout.wideRow, styles.intro]}>
					{!isLarge && (
						<IconTile icon={icon} size={52} tone={submit.variant === "danger" ? "alert" : "info"} />
					)}
					<AppText color={colors.muted} style={layout.fill}>
						{intro}
					</AppText>
				</View>
				{children}
			</Screen>
		</FormikProvider>
	);
};

const styles = StyleSheet.create({
	intro: { marginVertical: space.xs },
});

export default AuthForm;
