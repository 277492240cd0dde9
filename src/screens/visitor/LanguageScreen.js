import { useTranslation } from "react-i18next";
import AppText from "../../components/global/AppText";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import LanguageList from "../../components/visitor/LanguageList";
import { useLanguage } from "../../context/AppContext";

const LanguageScreen = () => {
	const { t } = useTranslation("account");
	const { language, choose } = useLanguage();
	return (
		<Screen header={<ScreenHeader title={t("language")} />}>
			<LanguageList value={language} onChange={choose} />
			<AppText variant="small">{t("languageHint")}</AppText>
		</Screen>
	);
};

export default LanguageScreen;
