import { FormikProvider } from "formik";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { memo, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useTranslationForm from "../../hooks/useTranslationForm";
import layout from "../../utils/styles/layout";
import { isOpen, needsWork, rowKeyOf } from "../../utils/translationQueue";
import AppButton from "../global/AppButton";
import Card from "../global/Card";
import FormSubmit from "../global/FormSubmit";
import Notice from "../global/Notice";
import SpanishChanges from "./SpanishChanges";
import TranslationHeading, { titleOf } from "./TranslationHeading";
import TranslationLanguages from "./TranslationLanguages";
import TranslationRow from "./TranslationRow";

/** One dish, section title or description to translate. Once it `isNext`, it takes the cursor. */
const TranslationCard = ({ sectionTitle, isNext, isRestored, correcting, ...props }) => {
	const { restaurantId, task } = props;
	const { t } = useTranslation("editorial");
	const { form, entries, isOwnStored, type, offerFor, takeOffers, changes, takeChanges, discard } =
		useTranslationForm(props);

	const inputs = useRef([]);
	const takeCursor = useEffectEvent(() =>
		inputs.current[Math.max(0, entries.findIndex(needsWork))]?.focus(),
	);
	useEffect(() => {
		if (isNext) takeCursor();
	}, [isNext]);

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

	const isDoneByMe = !isOpen(task) && isOwnStored;
	const isDoneMeanwhile = !correcting && !isOpen(task) && !form.isSubmitting;
	return (
		<Card role="group" aria-label={t("queue.card", { name: titleOf(task) })}>
			<TranslationHeading task={task} sectionTitle={sectionTitle} />
			<TranslationLanguages restaurantId={restaurantId} task={task} />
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
			{(isDoneMeanwhile || isRestored) && !isDoneByMe && (
				<Notice
					message={isDoneMeanwhile ? t("queue.doneMeanwhile") : t("queue.restored")}
					action={{ label: t("discard.action"), onPress: discard }}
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

export default memo(TranslationCard);
