import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import useErrorText from "../../hooks/useErrorText";
import { colors, space } from "../../utils/styles/theme";
import EmptyState from "./EmptyState";

/**
 * The loading, error and not-found states of a `source` from `useLive` or `useQuery`. Once there is
 * data, `children(data)` shows it. `missing` is the title for data that does not exist.
 */
const Loadable = ({ source, missing, children }) => {
	const { t } = useTranslation();
	const errorText = useErrorText();
	const { data, error, retry = source.refetch } = source;

	if (data === null)
		return <EmptyState icon={SearchX} tone="neutral" title={missing ?? t("reasons.not-found")} />;
	if (data !== undefined) return children(data);
	if (!error)
		return (
			<ActivityIndicator
				aria-label={t("loading")}
				size="large"
				color={colors.primary}
				style={styles.spinner}
			/>
		);
	return (
		<EmptyState
			icon={error.reason === "not-allowed" ? Lock : CloudOff}
			tone="neutral"
			title={t("loadFailed")}
			message={errorText(error)}
			action={{ label: t("retry"), variant: "tonal", onPress: () => retry() }}
		/>
	);
};

const styles = StyleSheet.create({
	spinner: { flexGrow: 1, padding: space.xl },
});

export default Loadable;
