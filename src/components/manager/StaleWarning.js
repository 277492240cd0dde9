import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import Notice from "../global/Notice";

const StaleWarning = () => {
	const { t } = useTranslation("menuEditor");
	return <Notice icon={Languages} message={t("form.stale")} />;
};

export default StaleWarning;
