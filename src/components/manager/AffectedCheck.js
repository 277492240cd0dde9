import { useTranslation } from "react-i18next";
import useRetryAction from "../../hooks/useRetryAction";
import Notice from "../global/Notice";

/** Says that the `affected` bookings are not up to date: they are being checked, or that failed. */
const AffectedCheck = ({ affected }) => {
	const { t } = useTranslation("manage");
	const retryAction = useRetryAction();
	if (affected.isChecked) return null;
	if (!affected.error) return <Notice tone="neutral" message={t("affected.checking")} />;
	return <Notice tone="neutral" message={t("affected.unchecked")} action={retryAction(affected)} />;
};

export default AffectedCheck;
