import { useFormikContext } from "formik";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../utils/styles/theme";
import DishAllergenFields from "./DishAllergenFields";
import DishPhotoField from "./DishPhotoField";
import DishPriceFields from "./DishPriceFields";
import DishSectionField from "./DishSectionField";
import DishTextFields from "./DishTextFields";
import IngredientsField from "./IngredientsField";
import SpecialityFields from "./SpecialityFields";

const DishFields = ({ menu, picker, isNew, isEditor }) => {
	const { values, isSubmitting, setValues } = useFormikContext();
	const { allergens, traces, noListedAllergens } = values;
	const change = useCallback(
		(changes) => setValues((current) => ({ ...current, ...changes })),
		[setValues],
	);

	return (
		<View style={[styles.spaced, isSubmitting && styles.sent]}>
			<DishPhotoField picker={picker} />
			<DishSectionField menu={menu} />
			<DishTextFields namesFollow={isNew} />
			<DishPriceFields />
			<IngredientsField />
			<DishAllergenFields {...{ allergens, traces, noListedAllergens }} onChange={change} />
			{isEditor && <SpecialityFields />}
		</View>
	);
};

const styles = StyleSheet.create({
	spaced: { gap: space.xl },
	// An allergen ticked while the save is on its way would look saved and not be.
	sent: { pointerEvents: "none", opacity: 0.6 },
});

export default DishFields;
