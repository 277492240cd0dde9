import { useTranslation } from "react-i18next";
import AppButton from "../../components/global/AppButton";
import AppText from "../../components/global/AppText";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import AllergenChooser from "../../components/visitor/AllergenChooser";
import ProfileAllergensCard from "../../components/visitor/ProfileAllergensCard";
import ProfileProblem from "../../components/visitor/ProfileProblem";
import {
	useAllergens,
	useOnline,
	useServices,
	useSession,
	useToast,
} from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import { toggled } from "../../utils/lists";
import { colors } from "../../utils/styles/theme";

const AllergensScreen = ({ navigation }) => {
	const { t } = useTranslation("account");
	const { account } = useServices();
	const online = useOnline();
	const toast = useToast();
	const profile = useSession((session) => session.profile);
	const { chosen, onDevice, setOnDevice, addOnDevice, removeOnDevice } = useAllergens();

	// A write that timed out can still land later, so the phone keeps the allergen until one succeeds.
	const removeEverywhere = useAction(async (code) => {
		addOnDevice(code);
		await account.removeAllergens(profile.id, [code]);
		removeOnDevice(code);
	});

	const toggle = (code) => {
		if (!profile?.allergens.includes(code)) setOnDevice(toggled(onDevice, code));
		else if (online) removeEverywhere.mutate(code);
		else toast(t("myAllergens.needsConnection"));
	};

	return (
		<Screen
			header={<ScreenHeader title={t("myAllergens.title")} />}
			footer={<AppButton label={t("done")} onPress={() => navigation.goBack()} />}
		>
			<ProfileProblem />
			<AppText color={colors.muted}>{t("myAllergens.intro")}</AppText>
			<AllergenChooser selected={chosen} onToggle={toggle} />
			{profile && chosen.length > 0 ? (
				<ProfileAllergensCard profile={profile} />
			) : (
				<AppText variant="small">{t("myAllergens.staysHere")}</AppText>
			)}
		</Screen>
	);
};

export default AllergensScreen;
