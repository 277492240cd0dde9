import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import EmptyState from "../components/global/EmptyState";
import Screen from "../components/global/Screen";
import ScreenHeader from "../components/global/ScreenHeader";
import SignInPrompt from "../components/global/SignInPrompt";
import { useSession, useUserId } from "../context/AppContext";

/** Shows a screen only to an account with one of the `roles`. A link may lead anyone here. */
const RoleGate = ({ roles, children }) => {
	const { t } = useTranslation();
	const Prompt = useUserId() ? EmptyState : SignInPrompt;
	const allowed = useSession((session) =>
		roles.some((role) =>
			role === "visitor" ? session.user !== null : session.roles.includes(role),
		),
	);
	if (allowed) return children;
	return (
		<Screen header={<ScreenHeader title={t("restricted.title")} />}>
			<Prompt icon={Lock} title={t("restricted.message")} />
		</Screen>
	);
};

export default RoleGate;
