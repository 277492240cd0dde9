import { useTranslation } from "react-i18next";
import { LANGUAGES } from "../../../functions/domain/codes.js";
import { useLanguage } from "../../context/AppContext";
import CheckRow from "../global/CheckRow";
import RowGroup from "../global/RowGroup";

/** The seven languages, each under its own name. The phone's comes first, to be seen unscrolled. */
const LanguageList = ({ value, onChange }) => {
	const { t } = useTranslation();
	const deviceLanguage = useLanguage((state) => state.deviceLanguage);
	const codes = [...LANGUAGES].sort((a, b) => (b === deviceLanguage) - (a === deviceLanguage));
	return (
		<RowGroup role="radiogroup" aria-label={t("language")}>
			{codes.map((code) => {
				const [own, translated] = [t(`languages.${code}`, { lng: code }), t(`languages.${code}`)];
				const note =
					code === deviceLanguage ? t("deviceLanguage") : translated !== own && translated;
				return (
					<CheckRow
						key={code}
						radio
						title={own}
						note={note}
						checked={code === value}
						onPress={() => onChange(code)}
					/>
				);
			})}
		</RowGroup>
	);
};

export default LanguageList;
