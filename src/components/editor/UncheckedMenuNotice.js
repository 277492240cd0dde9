import { useTranslation } from "react-i18next";
import useRetryAction from "../../hooks/useRetryAction";
import Notice from "../global/Notice";

/** Tells of the `failedCheck` of `useMenuOutline`. */
const UncheckedMenuNotice = ({ check }) => {
	const { t } = useTranslation("editorial");
	const retryAction = useRetryAction();
	return <Notice tone="warning" message={t("queue.unchecked")} action={retryAction(check)} />;
};

export default UncheckedMenuNotice;
