import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useFormat from "../../hooks/useFormat";
import layout from "../../utils/styles/layout";
import AppText from "../global/AppText";
import FormSubmit from "../global/FormSubmit";
import LateBookingNotice from "./LateBookingNotice";

const BookingFooter = (props) => {
	const { t } = useTranslation("booking");
	const format = useFormat();
	const { values, availability } = useFormikContext();
	return (
		<>
			<LateBookingNotice offer={availability.offer} />
			<View style={[layout.tightWrap, styles.summary]}>
				<AppText variant="label">{format.table(values)}</AppText>
				<AppText variant="small">{t("free")}</AppText>
			</View>
			<FormSubmit {...props} />
		</>
	);
};

const styles = StyleSheet.create({
	summary: { justifyContent: "space-between" },
});

export default BookingFooter;
