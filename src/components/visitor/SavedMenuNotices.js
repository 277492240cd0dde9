import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import Notice from "../global/Notice";

/** What a reader must know of the saved copy that a `useMenu` shows. */
const SavedMenuNotices = ({ source: { outdated, language } }) => {
	const { t } = useTranslation("menu");
	return (
		<>
			{outdated && <Notice tone="alert" message={t("outdated")} />}
			{language && (
				<Notice
					icon={Languages}
					message={t("savedInAnotherLanguage", {
						language: t(`languages.${language}`, { lng: language }),
					})}
				/>
			)}
		</>
	);
};

export default SavedMenuNotices;
