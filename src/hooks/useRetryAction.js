import { useTranslation } from "react-i18next";
import { useServices } from "../context/AppContext";
import { gotNoAnswer } from "../utils/waits";

/**
 * Gives the "Try again" action, `{label, onPress}`, for a failed read's `{error, retry}`. Only one
 * that got no answer reconnects first, since that disturbs every other read.
 */
const useRetryAction = () => {
	const { t } = useTranslation();
	const { reconnect } = useServices();
	return ({ error, refetch, retry = refetch }) => ({
		label: t("retry"),
		onPress: () => {
			if (gotNoAnswer(error)) reconnect();
			retry();
		},
	});
};

export default useRetryAction;
