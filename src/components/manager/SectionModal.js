import { FormikProvider } from "formik";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { sectionTitleSchema } from "../../../functions/domain/menuSchemas.js";
import { useOnline, useServices } from "../../context/AppContext";
import useForm from "../../hooks/useForm";
import AppButton from "../global/AppButton";
import FormField from "../global/FormField";
import FormSubmit from "../global/FormSubmit";
import SheetModal from "../global/SheetModal";
import StaleWarning from "./StaleWarning";

/** Renames a `section`, or without one adds a new one. `onSaved` gets its id. */
const SectionModal = ({ restaurantId, section, onSaved, onDelete, onClose }) => {
	const { t } = useTranslation("menuEditor");
	const { staff, newId } = useServices();
	const online = useOnline();
	const [sectionId] = useState(() => section?.id ?? newId());

	const form = useForm({
		initialValues: { title: section?.title.es ?? "" },
		validationSchema: sectionTitleSchema,
		onSubmit: async ({ title }) => {
			await staff.saveSection({ restaurantId, sectionId, title });
			onClose();
			onSaved?.(sectionId);
		},
	});
	const isTranslated = Object.keys(section?.title ?? {}).length > 1;

	return (
		<FormikProvider value={form}>
			<SheetModal
				title={section ? t("section.edit") : t("section.new")}
				dirty={form.dirty}
				onClose={onClose}
				footer={
					<>
						<FormSubmit label={t("save")} />
						{section && (
							<AppButton
								variant="danger"
								compact
								icon={Trash}
								label={t("section.delete")}
								disabled={!online}
								onPress={onDelete}
							/>
						)}
					</>
				}
			>
				<FormField
					name="title"
					label={t("section.title")}
					hint={t("section.hint")}
					autoFocus={!section}
					enterKeyHint="done"
					onSubmitEditing={() => online && form.submitForm()}
				/>
				{isTranslated && form.dirty && <StaleWarning />}
			</SheetModal>
		</FormikProvider>
	);
};

export default SectionModal;
