import { useNavigation } from "@react-navigation/native";
import { FormikProvider } from "formik";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useOnline, useToast } from "../../context/AppContext";
import useDishForm from "../../hooks/useDishForm";
import { sizes } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import DishFields from "./DishFields";
import DishFormFooter from "./DishFormFooter";
import DishGaps from "./DishGaps";

/** Saving goes back, or with "add another" calls `onAnother(sectionId)`. */
const DishForm = ({ menu, dishId, sectionId, onAnother }) => {
	const { t } = useTranslation("menuEditor");
	const navigation = useNavigation();
	const online = useOnline();
	const toast = useToast();
	const isPublished = menu.restaurant.status === "published";
	const wantsAnother = useRef(false);

	const dishForm = useDishForm({
		menu,
		dishId,
		sectionId,
		onSaved: (fields) => {
			// A new dish has no English yet, so it cannot be on a published menu.
			toast(isPublished && !dishId ? t("dish.savedHidden") : t("saved"));
			if (wantsAnother.current) onAnother(fields.sectionId);
			else if (navigation.isFocused()) navigation.goBack();
		},
	});
	const { form, picker, stored, isEditor } = dishForm;

	const save = (another) => {
		wantsAnother.current = another;
		Keyboard.dismiss();
		form.submitForm();
	};

	return (
		<FormikProvider value={form}>
			<Screen
				white
				header={
					<ScreenHeader
						title={dishId ? t("dish.edit") : t("dish.new")}
						subtitle={menu.restaurant.name}
					/>
				}
				footer={
					<DishFormFooter dishForm={dishForm} sections={menu.sections} onSave={() => save(false)} />
				}
			>
				{dishId && stored && (
					<DishGaps dish={stored} isPublished={isPublished} style={styles.gaps} />
				)}
				<DishFields menu={menu} picker={picker} isNew={!dishId} isEditor={isEditor} />
				{!dishId && (
					<AppButton
						variant="outline"
						label={t("dish.saveAndAdd")}
						disabled={!online || picker.busy || form.isSubmitting}
						onPress={() => save(true)}
					/>
				)}
			</Screen>
		</FormikProvider>
	);
};

const styles = StyleSheet.create({
	gaps: { borderRadius: sizes.radius },
});

export default DishForm;
