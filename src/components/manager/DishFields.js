import { useFormikContext } from "formik";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../utils/styles/theme";
import DishAllergenFields from "./DishAllergenFields";
import DishPhotoField from "./DishPhotoField";
import DishPriceFields from "./DishPriceFields";
import DishSectionField from "./DishSectionField";
import DishTextFields from "./DishTextFields";
import IngredientsField from "./IngredientsField";
import SpecialityFields from "./SpecialityFields";

/** The dish form's fields. A save that they stop scrolls the `page` to the first one at fault. */
const DishFields = ({ menu, picker, isNew, isEditor, page }) => {
	const { values, errors, isSubmitting, submitCount, setValues } = useFormikContext();
	const views = useRef([]);
	const { allergens, traces, noListedAllergens } = values;
	const change = useCallback(
		(changes) => setValues((current) => ({ ...current, ...changes })),
		[setValues],
	);

	const groups = [
		{ names: ["photoUrl"], fields: <DishPhotoField picker={picker} /> },
		{ names: ["sectionId"], fields: <DishSectionField menu={menu} /> },
		{
			names: ["originalName", "name", "description"],
			fields: <DishTextFields namesFollow={isNew} />,
		},
		{ names: ["priceCents", "portion"], fields: <DishPriceFields /> },
		{ names: ["ingredients"], fields: <IngredientsField /> },
		{
			names: ["allergens", "traces"],
			fields: (
				<DishAllergenFields {...{ allergens, traces, noListedAllergens }} onChange={change} />
			),
		},
		isEditor && { names: ["localNote"], fields: <SpecialityFields /> },
	].filter(Boolean);

	const showFault = useEffectEvent(() => {
		const first = groups.findIndex(({ names }) => names.some((name) => errors[name]));
		views.current[first]?.measureLayout(page.current.getInnerViewRef(), (_x, y) =>
			page.current?.scrollTo({ y: y - space.l }),
		);
	});
	useEffect(() => void (!isSubmitting && showFault()), [isSubmitting, submitCount]);

	return (
		<View style={[styles.spaced, isSubmitting && styles.sent]}>
			{groups.map(({ names, fields }, index) => (
				<View
					key={names[0]}
					ref={(view) => void (views.current[index] = view)}
					style={styles.spaced}
				>
					{fields}
				</View>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	spaced: { gap: space.xl },
	// An allergen ticked while the save is on its way would look saved and not be.
	sent: { pointerEvents: "none", opacity: 0.6 },
});

export default DishFields;
