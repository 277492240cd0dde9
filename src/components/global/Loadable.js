import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import useErrorText from "../../hooks/useErrorText";
import useRetryAction from "../../hooks/useRetryAction";
import EmptyState from "./EmptyState";
import Skeleton from "./Skeleton";

/**
 * The loading, error and not-found states of a `source` from `useLive` or `useQuery`. Once there is
 * data, `children(data)` shows it. `missing` is the title for data that does not exist. Meanwhile
 * it shows `skeleton`: a shape's name, or a Skeleton of its own.
 */
const Loadable = ({ source, missing, skeleton = "rows", children }) => {
	const { t } = useTranslation();
	const errorText = useErrorText();
	const retryAction = useRetryAction();
	const { data, error } = source;

	if (data === null)
		return <EmptyState icon={SearchX} tone="neutral" title={missing ?? t("reasons.not-found")} />;
	if (data !== undefined) return children(data);
	if (!error) return typeof skeleton === "string" ? <Skeleton shape={skeleton} /> : skeleton;
	return (
		<EmptyState
			icon={error.reason === "not-allowed" ? Lock : CloudOff}
			tone="neutral"
			title={t("loadFailed")}
			message={errorText(error)}
			action={{ ...retryAction(source), variant: "tonal" }}
		/>
	);
};

export default Loadable;
