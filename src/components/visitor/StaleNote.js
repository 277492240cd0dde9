import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import IconText from "../global/IconText";

const StaleNote = () => {
	const { t } = useTranslation();
	return <IconText icon={RefreshCw} iconSize={13} text={t("translationUpdating")} />;
};

export default StaleNote;
