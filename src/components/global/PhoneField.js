import { useField } from "formik";
import { getCountryCallingCode, parsePhoneNumberFromString } from "libphonenumber-js/min";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toE164 } from "../../../functions/domain/phone.js";
import { useServices } from "../../context/AppContext";
import useTextScale from "../../hooks/useTextScale";
import { countriesIn, homeCountry } from "../../utils/countries";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "./AppText";
import { ROOM_FOR_LABEL } from "./FieldLabel";
import Icon from "./Icon";
import PickerModal from "./PickerModal";
import TextField from "./TextField";
import Touchable from "./Touchable";

const entryFor = (value, fallbackCountry) => {
	const number = parsePhoneNumberFromString(value);
	return number?.country
		? { value, country: number.country, typed: number.formatNational() }
		: { value, country: fallbackCountry, typed: value };
};

/** A phone number with its country. The form's value is E.164 as soon as the number is whole. */
const PhoneField = ({ name, label, hint, country }) => {
	const { t, i18n } = useTranslation();
	const { device } = useServices();
	const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
	const [entry, setEntry] = useState(() =>
		entryFor(value, country ?? homeCountry(device.region(), i18n.language)),
	);
	const { isLarge } = useTextScale();
	const [picking, setPicking] = useState(false);
	if (value !== entry.value) setEntry(entryFor(value, entry.country));

	const enter = (typed, chosen) => {
		const next = toE164(typed, chosen) ?? typed;
		const abroad =
			!next.startsWith(`+${getCountryCallingCode(chosen)}`) && typed.trim().startsWith("+");
		setEntry({
			value: next,
			typed,
			country: (abroad && parsePhoneNumberFromString(next)?.country) || chosen,
		});
		setValue(next);
	};

	const countries = countriesIn(i18n.language);
	const prefix = `+${getCountryCallingCode(entry.country)}`;
	return (
		<View style={isLarge ? layout.stack : styles.field}>
			<Touchable
				aria-label={t("phone.countryCode", { country: countries.nameOf(entry.country), prefix })}
				onPress={() => setPicking(true)}
				style={styles.country}
			>
				<AppText variant="small">{entry.country}</AppText>
				<AppText variant="input">{prefix}</AppText>
				<Icon of={ChevronDown} size={16} color={colors.muted} />
			</Touchable>
			<TextField
				label={label}
				hint={hint}
				value={entry.typed}
				onChangeText={(typed) => enter(typed, entry.country)}
				onBlur={() => setTouched(true)}
				error={touched ? error : undefined}
				inputMode="tel"
				autoComplete="tel"
				style={!isLarge && layout.fill}
			/>
			{picking && (
				<PickerModal
					title={t("phone.chooseCountry")}
					searchLabel={t("phone.searchCountry")}
					search={(text) => countries.search(text, entry.country)}
					rowOf={(each) => ({
						title: each.name,
						note: each.prefix,
						checked: each.code === entry.country,
					})}
					onPick={({ code }) => enter(entry.typed, code)}
					onClose={() => setPicking(false)}
				/>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	field: { flexDirection: "row", alignItems: "flex-start", gap: space.s },
	country: {
		alignSelf: "flex-start",
		flexDirection: "row",
		alignItems: "center",
		gap: space.xs,
		minHeight: sizes.field,
		marginTop: ROOM_FOR_LABEL,
		paddingHorizontal: space.m,
		borderRadius: sizes.radius,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.card,
	},
});

export default PhoneField;
