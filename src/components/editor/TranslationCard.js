import { useNavigation } from "@react-navigation/native";
import { FormikProvider } from "formik";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { memo, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useTranslationForm from "../../hooks/useTranslationForm";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import { isOpen, needsWork, rowKeyOf } from "../../utils/translationQueue";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import Card from "../global/Card";
import FormSubmit from "../global/FormSubmit";
import IconText from "../global/IconText";
import Notice from "../global/Notice";
import Touchable from "../global/Touchable";
import SpanishChanges from "./SpanishChanges";
import TranslationHeading, { titleOf } from "./TranslationHeading";
import TranslationRow from "./TranslationRow";

const SPANISH_FORMS = { dish: "DishForm", section: "MenuEditor", restaurant: "RestaurantProfile" };

/** One dish, section title or description to translate. Once it `isNext`, it takes the cursor. */
const TranslationCard = ({ sectionTitle, isNext, correcting, ...props }) => {
	const { restaurantId, task, drafts } = props;
	const { t } = useTranslation("editorial");
	const navigation = useNavigation();
	const { form, entries, type, offerFor, takeOffers, changes, takeChanges } =
		useTranslationForm(props);

	const inputs = useRef([]);
	const takeCursor = useEffectEvent(() =>
		inputs.current[Math.max(0, entries.findIndex(needsWork))]?.focus(),
	);
	useEffect(() => {
		if (isNext) takeCursor();
	}, [isNext]);

	const editSpanish = () =>
		navigation.navigate(SPANISH_FORMS[task.kind], {
			restaurantId,
			...(task.kind === "dish" && { dishId: task.item.id }),
		});

	const rowOf = (entry, index) => {
		const { touched, error } = form.getFieldMeta(`entries.${index}.target`);
		return (
			<TranslationRow
				key={rowKeyOf(entry)}
				ref={(input) => void (inputs.current[index] = input)}
				entry={entry}
				offer={offerFor(entry)}
				error={touched ? error : undefined}
				readOnly={form.isSubmitting}
				onChangeText={(text) => type(index, text)}
			/>
		);
	};

	return (
		<Card role="group" aria-label={t("queue.card", { name: titleOf(task) })}>
			<TranslationHeading task={task} sectionTitle={sectionTitle} />
			<View style={[layout.row, styles.columns]}>
				<Touchable aria-label={t("queue.editSpanish")} onPress={editSpanish} style={styles.source}>
					<IconText icon={Pencil} iconSize={12} variant="tag" text={t("queue.source")} />
				</Touchable>
				<AppText variant="tag" color={colors.primary} style={layout.fill}>
					{t(`languages.${task.language}`)}
				</AppText>
			</View>
			<View style={layout.stack}>{entries.map(rowOf)}</View>
			{entries.filter(offerFor).length > 1 && (
				<AppButton
					compact
					variant="tonal"
					icon={Plus}
					label={t("queue.useOffers")}
					onPress={takeOffers}
				/>
			)}
			{!correcting && !isOpen(task) && !form.isSubmitting && (
				<Notice
					message={t("queue.doneMeanwhile")}
					action={{ label: t("discard.action"), onPress: () => drafts.discard(task) }}
				/>
			)}
			{changes.length > 0 ? (
				<SpanishChanges changes={changes} onTake={takeChanges} />
			) : (
				<FormikProvider value={form}>
					<FormSubmit
						compact
						icon={Check}
						label={correcting ? t("save") : t("queue.saveAndNext")}
					/>
				</FormikProvider>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	columns: { marginVertical: -space.m },
	source: { flex: 1, minHeight: sizes.target, justifyContent: "center" },
});

export default memo(TranslationCard);
