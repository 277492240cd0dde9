import { useTranslation } from "react-i18next";
import { useAllergens, useOnline, useServices } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import useFormat from "../../hooks/useFormat";
import AllergenPills from "../global/AllergenPills";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import Card from "../global/Card";
import Section from "../global/Section";

/** Allergens are health data: only this card's button copies them to the profile. */
const ProfileAllergensCard = ({ profile: { id, allergens: saved } }) => {
	const { t } = useTranslation("account");
	const format = useFormat();
	const online = useOnline();
	const { account } = useServices();
	const { chosen, setOnDevice } = useAllergens();
	const unsaved = chosen.filter((code) => !saved.includes(code));

	const save = useAction(() => account.saveAllergens(id, unsaved));
	const withdraw = useAction(() => {
		// The filter stays on: they move to this phone.
		setOnDevice(chosen);
		return account.removeAllergens(id, saved);
	});

	return (
		<Card>
			<Section title={t("myAllergens.inProfile")} hint={t("myAllergens.profileHint")}>
				{saved.length > 0 && (
					<>
						<AllergenPills allergens={saved} />
						<AppButton
							compact
							variant="outline"
							label={t("myAllergens.withdraw")}
							disabled={!online}
							onPress={() => withdraw.mutate()}
						/>
					</>
				)}
				{unsaved.length > 0 && (
					<>
						<AppText>{t("myAllergens.onlyHere", { allergens: format.allergens(unsaved) })}</AppText>
						<AppButton
							compact
							variant="tonal"
							label={t("myAllergens.save")}
							disabled={!online}
							onPress={() => save.mutate()}
						/>
					</>
				)}
			</Section>
		</Card>
	);
};

export default ProfileAllergensCard;
