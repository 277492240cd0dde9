import { useFormikContext } from "formik";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { dishFormSchema, ingredientsOf } from "../../utils/dishForm";
import { toggled } from "../../utils/lists";
import layout from "../../utils/styles/layout";
import { colors, space, tones } from "../../utils/styles/theme";
import Chip from "../global/Chip";
import IconButton from "../global/IconButton";
import Section from "../global/Section";
import TextField from "../global/TextField";

/** Ingredients as chips. What is still in the input counts too, so listing it is optional. */
const IngredientsField = () => {
	const { t } = useTranslation("menuEditor");
	const { values, errors, setValues, setFieldValue } = useFormikContext();

	// A list that passes a limit stays in the input, where it can be cut down.
	const list = (typedIngredients) => {
		const ingredients = ingredientsOf({ ...values, typedIngredients });
		const fits = dishFormSchema.fields.ingredients.isValidSync(ingredients);
		setValues({
			...values,
			...(fits ? { ingredients, typedIngredients: "" } : { typedIngredients }),
		});
	};

	return (
		<Section title={t("ingredientsTitle")}>
			<View style={styles.entry}>
				{/* A one-line input would run a pasted list's lines together. */}
				<TextField
					multiline
					label={t("form.ingredient")}
					hint={t("form.ingredientHint")}
					error={[errors.ingredients].flat().find(Boolean)}
					value={values.typedIngredients}
					onChangeText={(text) =>
						text.includes("\n") ? list(text) : setFieldValue("typedIngredients", text)
					}
					autoCapitalize="none"
					style={layout.fill}
				/>
				<IconButton
					icon={Plus}
					label={t("form.addIngredient")}
					{...tones.info}
					disabled={!values.typedIngredients.trim()}
					onPress={() => list(values.typedIngredients)}
					style={styles.add}
				/>
			</View>
			{values.ingredients.length > 0 && (
				<View style={layout.wrap}>
					{values.ingredients.map((name) => (
						<Chip
							key={name}
							icon={X}
							label={name}
							aria-label={t("form.removeIngredient", { name })}
							onPress={() => setFieldValue("ingredients", toggled(values.ingredients, name))}
							style={styles.chip}
						/>
					))}
				</View>
			)}
		</Section>
	);
};

const styles = StyleSheet.create({
	entry: { flexDirection: "row", gap: space.s },
	add: { marginTop: 10 },
	chip: { flexDirection: "row-reverse", maxWidth: "100%", backgroundColor: colors.ground },
});

export default IngredientsField;
