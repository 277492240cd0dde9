import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOnline, usePush, useServices } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import { space } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import Notice from "../global/Notice";
import SwitchRow from "../global/SwitchRow";

/** The account's switch and, where this phone's permission is missing, the way to give it. */
const NotificationsRow = ({ profile }) => {
	const { t } = useTranslation("account");
	const { account, device } = useServices();
	const online = useOnline();
	const { permission, ask } = usePush();
	const change = useAction(async (notifications) => {
		await account.updateProfile(profile.id, { notifications });
		if (notifications) await ask();
	});
	const remedy = {
		askable: { label: t("notifications.allow"), onPress: ask },
		blocked: { label: t("notifications.settings"), onPress: device.openSettings },
	}[permission];

	return (
		<>
			<SwitchRow
				icon={Bell}
				title={t("notifications.title")}
				subtitle={t("notifications.hint")}
				value={profile.notifications}
				onChange={change.mutate}
				disabled={!online}
			/>
			{profile.notifications && remedy && (
				<View style={styles.remedy}>
					<Notice tone="warning" icon={BellOff} message={t("notifications.notAllowed")} />
					<AppButton compact variant="tonal" {...remedy} />
				</View>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	remedy: { margin: space.m, marginTop: 0, gap: space.s },
});

export default NotificationsRow;
