import { useNavigation } from "@react-navigation/native";
import ContactRound from "lucide-react-native/icons/contact-round";
import LogOut from "lucide-react-native/icons/log-out";
import MailCheck from "lucide-react-native/icons/mail-check";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";
import { useConfirm, useSession } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import useFormat from "../../hooks/useFormat";
import { dotted } from "../../utils/formats";
import ListRow from "../global/ListRow";
import RowGroup from "../global/RowGroup";
import Section from "../global/Section";
import NotificationsRow from "./NotificationsRow";

const AccountSection = ({ user }) => {
	const { t } = useTranslation("account");
	const format = useFormat();
	const { navigate } = useNavigation();
	const confirm = useConfirm();
	const { profile, signOut } = useSession();
	const isLiving = profile && !profile.deleting;

	const leave = useAction(async () => {
		const question = {
			title: t("signOut.question"),
			message: t("signOut.message"),
			action: t("signOut.title"),
		};
		if (await confirm(question)) await signOut();
	});

	return (
		<Section title={t("profile.account")}>
			<RowGroup>
				{isLiving && !user.emailVerified && (
					<ListRow
						icon={MailCheck}
						tone="warning"
						title={t("verify.title")}
						subtitle={t("verify.hint")}
						onPress={() => navigate("VerifyAddress")}
					/>
				)}
				{isLiving && (
					<ListRow
						icon={ContactRound}
						title={t("details.title")}
						subtitle={dotted(profile.displayName, profile.phone && format.phone(profile.phone))}
						onPress={() => navigate("AccountDetails")}
					/>
				)}
				{isLiving && <NotificationsRow profile={profile} />}
				<ListRow
					icon={LogOut}
					tone="neutral"
					title={t("signOut.title")}
					trailing={null}
					onPress={() => leave.mutate()}
				/>
				<ListRow
					icon={UserRoundX}
					tone="alert"
					title={t("deletion.title")}
					onPress={() => navigate("DeleteAccount")}
				/>
			</RowGroup>
		</Section>
	);
};

export default AccountSection;
