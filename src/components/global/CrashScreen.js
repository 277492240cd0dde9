import Compass from "lucide-react-native/icons/compass";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import { useTranslation } from "react-i18next";
import useAnnouncement from "../../hooks/useAnnouncement";
import AppButton from "./AppButton";
import EmptyState from "./EmptyState";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";

/** Stands in for what failed to render. It offers only the ways on that it is given. */
const CrashScreen = ({ canGoBack, onHome, onRetry }) => {
	const { t } = useTranslation();
	const header = <ScreenHeader eyebrow={!canGoBack && t("appName")} title={t("loadFailed")} />;
	const footer = (
		<>
			{onHome && <AppButton icon={Compass} label={t("crash.home")} onPress={onHome} />}
			{onRetry && (
				<AppButton variant={onHome ? "tonal" : "primary"} label={t("retry")} onPress={onRetry} />
			)}
		</>
	);
	useAnnouncement(t("crash.title"));
	return (
		<Screen header={header} footer={footer}>
			<EmptyState
				icon={CookingPot}
				tone="alert"
				title={t("crash.title")}
				message={t("crash.message")}
			/>
		</Screen>
	);
};

export default CrashScreen;
