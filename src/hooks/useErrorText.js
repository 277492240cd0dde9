import { useTranslation } from "react-i18next";
import { reasonOf } from "../../functions/domain/validate.js";
import { NAMESPACES } from "../config/i18n";

/** Translates a Refusal, or a schema's message. Every namespace may hold `reasons`. */
const useErrorText = () => {
	const { t } = useTranslation();
	return (error) => {
		const reason = typeof error === "string" ? reasonOf(error) : error.reason;
		return t([`reasons.${reason}`, "reasons.unknown"], {
			ns: NAMESPACES,
			replace: error.details ?? {},
		});
	};
};

export default useErrorText;
