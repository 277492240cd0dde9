import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppButton from "../global/AppButton";
import FormSubmit from "../global/FormSubmit";
import Notice from "../global/Notice";
import DishMergeModal from "./DishMergeModal";
import StaleWarning from "./StaleWarning";

/** A `useDishForm`'s Save, which gives way to a review while someone else's changes are unseen. */
const DishFormFooter = ({ dishForm, sections, onSave }) => {
	const { t } = useTranslation("menuEditor");
	const { picker, revision, isDeleted, stales, changes, merge } = dishForm;
	// Choices hold for one revision: a further edit closes the review.
	const [reviewed, setReviewed] = useState(null);

	if (changes.length > 0)
		return (
			<>
				<Notice
					tone="warning"
					icon={Users}
					title={t("conflict.title")}
					message={t("conflict.pending")}
				/>
				<AppButton label={t("conflict.review")} onPress={() => setReviewed(revision)} />
				{reviewed === revision && (
					<DishMergeModal
						changes={changes}
						sections={sections}
						onMerge={merge}
						onClose={() => setReviewed(null)}
					/>
				)}
			</>
		);

	return (
		<>
			{stales && <StaleWarning />}
			{isDeleted && (
				<Notice tone="warning" title={t("conflict.deleted")} message={t("conflict.deletedHint")} />
			)}
			<FormSubmit
				label={isDeleted ? t("conflict.saveAnew") : t("save")}
				disabled={picker.busy}
				onPress={onSave}
			/>
		</>
	);
};

export default DishFormFooter;
