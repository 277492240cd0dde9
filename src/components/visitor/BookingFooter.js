import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useFormat from "../../hooks/useFormat";
import layout from "../../utils/styles/layout";
import AppText from "../global/AppText";
import FormSubmit from "../global/FormSubmit";
import LateBookingNotice from "./LateBookingNotice";

const BookingFooter = ({ disabled, ...props }) => {
	const { t } = useTranslation("booking");
	const format = useFormat();
	const { values, availability, isUnchecked } = useFormikContext();
	return (
		<>
			<LateBookingNotice offer={availability.offer} />
			<View style={[layout.tightWrap, styles.summary]}>
				<AppText variant="label">{format.table(values)}</AppText>
				<AppText variant="small">{t("free")}</AppText>
			</View>
			<FormSubmit disabled={disabled || isUnchecked} {...props} />
		</>
	);
};

const styles = StyleSheet.create({
	summary: { justifyContent: "space-between" },
});

export default BookingFooter;
