import { useTranslation } from "react-i18next";
import Notice from "../global/Notice";

const OutdatedMenuNotice = ({ source }) => {
	const { t } = useTranslation("menu");
	return source.outdated && <Notice tone="alert" message={t("outdated")} />;
};

export default OutdatedMenuNotice;
