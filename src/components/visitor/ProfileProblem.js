import { useTranslation } from "react-i18next";
import { useOnline, useSession } from "../../context/AppContext";
import useErrorText from "../../hooks/useErrorText";
import useRetryAction from "../../hooks/useRetryAction";
import Notice from "../global/Notice";

/** Says that the profile could not be read, unless the phone is offline and has its own copy. */
const ProfileProblem = () => {
	const { t } = useTranslation("account");
	const errorText = useErrorText();
	const online = useOnline();
	const retryAction = useRetryAction();
	const { profile, profileError, retryProfile } = useSession();
	if (!profileError || (profile && !online)) return null;
	return (
		<Notice
			tone="alert"
			title={t("profile.loadFailed")}
			message={errorText(profileError)}
			action={retryAction({ error: profileError, retry: retryProfile })}
		/>
	);
};

export default ProfileProblem;
