import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { usePlace, useServices } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import useErrorText from "../../hooks/useErrorText";
import AppButton from "../global/AppButton";
import NeighbourhoodModal from "../global/NeighbourhoodModal";
import Notice from "../global/Notice";

/** Offers the phone's position and the neighbourhoods, saying why the position failed if it did. */
const PlaceModal = ({ problem, locating, onLocate, ...props }) => {
	const { t } = useTranslation("guide");
	const errorText = useErrorText();
	const { device } = useServices();
	const origin = usePlace((place) => place.origin);
	const settings = useAction(device.openSettings);
	const isDenied = problem?.reason === "location-denied";
	return (
		<NeighbourhoodModal selected={origin?.name} {...props}>
			{problem && (
				<Notice
					message={errorText(problem)}
					action={isDenied && { label: t("near.settings"), onPress: () => settings.mutate() }}
				/>
			)}
			<AppButton
				variant="tonal"
				compact
				icon={Navigation}
				label={t("near.useLocation")}
				busy={locating}
				onPress={onLocate}
			/>
		</NeighbourhoodModal>
	);
};

export default PlaceModal;
