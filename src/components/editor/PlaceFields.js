import { useFormikContext } from "formik";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isInBarcelona, metresBetween } from "../../../functions/domain/geo.js";
import useFormat from "../../hooks/useFormat";
import { coordinatesText, parseCoordinates } from "../../utils/coordinates";
import { neighbourhoodLabel, NEIGHBOURHOODS } from "../../utils/neighbourhoods";
import { sizes } from "../../utils/styles/theme";
import FormField from "../global/FormField";
import PickerField from "../global/PickerField";
import NeighbourhoodModal from "../global/NeighbourhoodModal";
import Notice from "../global/Notice";
import PlaceMap from "../global/PlaceMap";

const FAR_METRES = 1500;

const addressIn = ({ label }) => `${label}, Barcelona`;

const pinFrom = (coordinates) => ({
	coordinates,
	lat: null,
	lng: null,
	...parseCoordinates(coordinates),
});

/** A form's `neighbourhood`, `placeRef`, `address`, `lat` and `lng`, and `coordinates` as typed. */
const PlaceFields = () => {
	const { t } = useTranslation("editorial");
	const format = useFormat();
	const { values, errors, touched, submitCount, setValues } = useFormikContext();
	const [picking, setPicking] = useState(false);

	const centre = NEIGHBOURHOODS.find(({ name }) => name === values.neighbourhood);
	const pin = isInBarcelona(values) ? { lat: values.lat, lng: values.lng } : null;
	const metres = centre && pin && metresBetween(centre, pin);
	const change = (changes) => setValues({ ...values, ...changes });
	const movePin = (point) => change(pinFrom(coordinatesText(point)));

	// An address or a pin that somebody has refined is worth more than a neighbourhood's centre.
	const pick = (picked) =>
		change({
			neighbourhood: picked.name,
			placeRef: picked.code,
			...(["", centre && addressIn(centre)].includes(values.address) && {
				address: addressIn(picked),
			}),
			...((!pin || metres === 0) && pinFrom(coordinatesText(picked))),
		});

	return (
		<>
			<PickerField
				error={submitCount > 0 && errors.neighbourhood}
				icon={values.neighbourhood ? MapPin : Search}
				title={neighbourhoodLabel(values.neighbourhood) || t("neighbourhood.choose")}
				subtitle={values.neighbourhood ? t("place.neighbourhood") : t("place.neighbourhoodHint")}
				onPress={() => setPicking(true)}
			/>
			{Boolean(values.neighbourhood) && (
				<>
					<FormField name="address" label={t("place.address")} hint={t("place.addressHint")} />
					<PlaceMap
						pins={pin ? [{ ...pin, id: "pin", name: t("place.pin") }] : []}
						onPress={movePin}
						style={styles.map}
					/>
					{metres === 0 && <Notice icon={MapPin} message={t("place.atCentre")} />}
					{metres > FAR_METRES && (
						<Notice
							tone="warning"
							message={t("place.far", { distance: format.distance(metres) })}
							action={{ label: t("place.recentre"), onPress: () => movePin(centre) }}
						/>
					)}
					<FormField
						name="coordinates"
						label={t("place.coordinates")}
						hint={
							pin && values.coordinates !== coordinatesText(pin)
								? t("place.readAs", { coordinates: coordinatesText(pin) })
								: t("place.coordinatesHint")
						}
						error={touched.coordinates ? (errors.lat ?? errors.lng) : undefined}
						onChangeText={(text) => change(pinFrom(text))}
						selectTextOnFocus
						autoCorrect={false}
						autoCapitalize="none"
					/>
				</>
			)}
			{picking && (
				<NeighbourhoodModal
					selected={values.neighbourhood}
					onPick={pick}
					onClose={() => setPicking(false)}
				/>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	map: { height: 240, borderRadius: sizes.radius },
});

export default PlaceFields;
