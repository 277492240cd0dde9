import { useTranslation } from "react-i18next";
import DetailsForm from "../../components/auth/DetailsForm";
import WaitingScreen from "../../components/global/WaitingScreen";
import { useSession } from "../../context/AppContext";

const AccountDetailsScreen = () => {
	const { t } = useTranslation("account");
	const { profile, profileError: error, retryProfile: retry } = useSession();
	if (!profile)
		return <WaitingScreen skeleton="form" title={t("details.title")} source={{ error, retry }} />;
	return <DetailsForm profile={profile} />;
};

export default AccountDetailsScreen;
