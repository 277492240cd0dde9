import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Heart from "lucide-react-native/icons/heart";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Store from "lucide-react-native/icons/store";
import WheatOff from "lucide-react-native/icons/wheat-off";
import { useTranslation } from "react-i18next";
import { privacyPolicy } from "../../../functions/domain/privacy/index.js";
import AppButton from "../../components/global/AppButton";
import AppText from "../../components/global/AppText";
import Card from "../../components/global/Card";
import ListRow from "../../components/global/ListRow";
import Notice from "../../components/global/Notice";
import RowGroup from "../../components/global/RowGroup";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import AccountSection from "../../components/visitor/AccountSection";
import ProfileProblem from "../../components/visitor/ProfileProblem";
import { useAllergens, useSession } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import { capitalised } from "../../utils/formats";

const STAFF_AREAS = [
	{ role: "manager", route: "Manage", icon: Store },
	{ role: "editor", route: "Editorial", icon: NotebookPen },
];

const ProfileScreen = ({ navigation }) => {
	const { t, i18n } = useTranslation("account");
	const format = useFormat();
	const { user, profile, roles } = useSession();
	const chosen = useAllergens((state) => state.chosen);
	const hasAccess = Boolean(user) && !profile?.deleting;
	const areas = STAFF_AREAS.filter(({ role }) => hasAccess && roles.includes(role));
	const open = (route) => () => navigation.navigate(route);

	return (
		<Screen
			header={
				<ScreenHeader
					eyebrow={t("tabs.ProfileTab")}
					title={profile?.displayName || t("profile.welcome")}
					subtitle={user?.email}
				/>
			}
		>
			<ProfileProblem />
			{profile?.deleting && (
				<Notice
					tone="alert"
					message={t("deletion.unfinished")}
					action={{ label: t("deletion.finish"), onPress: open("DeleteAccount") }}
				/>
			)}
			{!user && (
				<Card>
					<AppText>{t("whySignIn")}</AppText>
					<AppButton label={t("signIn")} onPress={open("SignIn")} />
					<AppButton variant="tonal" label={t("signUp.title")} onPress={open("SignUp")} />
				</Card>
			)}
			{areas.length > 0 && (
				<RowGroup>
					{areas.map(({ role, route, icon }) => (
						<ListRow
							key={role}
							icon={icon}
							tone="solid"
							title={t(`areas.${role}.title`)}
							subtitle={t(`areas.${role}.hint`)}
							onPress={open(route)}
						/>
					))}
				</RowGroup>
			)}
			<RowGroup>
				<ListRow
					icon={WheatOff}
					title={t("myAllergens.title")}
					subtitle={capitalised(format.allergens(chosen)) || t("myAllergens.none")}
					onPress={open("Allergens")}
				/>
				<ListRow
					icon={ConciergeBell}
					title={t("menu:waiter.title")}
					subtitle={t("profile.waiterHint")}
					onPress={open("Waiter")}
				/>
				{hasAccess && (
					<ListRow icon={Heart} title={t("guide:favourites.title")} onPress={open("Favourites")} />
				)}
				<ListRow
					icon={Languages}
					title={t("language")}
					subtitle={t(`languages.${i18n.language}`)}
					onPress={open("Language")}
				/>
			</RowGroup>
			{user && <AccountSection user={user} />}
			<RowGroup>
				<ListRow
					icon={LockKeyhole}
					tone="neutral"
					title={privacyPolicy(i18n.language).title}
					onPress={open("Privacy")}
				/>
				<ListRow icon={Info} tone="neutral" title={t("about.title")} onPress={open("About")} />
			</RowGroup>
		</Screen>
	);
};

export default ProfileScreen;
