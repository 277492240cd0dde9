import { useTranslation } from "react-i18next";
import useRetryAction from "../../hooks/useRetryAction";
import Notice from "../global/Notice";
import Skeleton from "../global/Skeleton";

/** Stands where further bookings of a `source` will appear, or offers to try for them again. */
const NextPage = ({ source }) => {
	const { t } = useTranslation();
	const retryAction = useRetryAction();
	if (!source.error) return <Skeleton count={1} />;
	return <Notice tone="neutral" message={t("loadFailed")} action={retryAction(source)} />;
};

export default NextPage;
