import { useTranslation } from "react-i18next";
import Notice from "../global/Notice";
import Skeleton from "../global/Skeleton";

/** Stands where further bookings of a `source` will appear, or offers to try for them again. */
const NextPage = ({ source: { error, retry } }) => {
	const { t } = useTranslation();
	if (!error) return <Skeleton count={1} />;
	return (
		<Notice
			tone="neutral"
			message={t("loadFailed")}
			action={{ label: t("retry"), onPress: retry }}
		/>
	);
};

export default NextPage;
