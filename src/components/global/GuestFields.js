import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../functions/domain/limits.js";
import FormField from "./FormField";
import PhoneField from "./PhoneField";

/** A booking form's `guestName`, `guestPhone` and `note`. */
const GuestFields = ({ country }) => {
	const { t } = useTranslation("booking");
	return (
		<>
			<FormField name="guestName" label={t("name")} autoComplete="name" autoCapitalize="words" />
			<PhoneField name="guestPhone" label={t("phoneNumber")} country={country} />
			<FormField name="note" label={t("note")} limit={LIMITS.noteLength} />
		</>
	);
};

export default GuestFields;
