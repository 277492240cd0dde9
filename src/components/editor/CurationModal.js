import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { COLLECTIONS, MOODS } from "../../../functions/domain/codes.js";
import useRestaurantFields from "../../hooks/useRestaurantFields";
import { toggled } from "../../utils/lists";
import ChipGroup from "../global/ChipGroup";
import FormSubmit from "../global/FormSubmit";
import Section from "../global/Section";
import SheetModal from "../global/SheetModal";

const CODES = { moods: MOODS, collections: COLLECTIONS };

const CurationModal = ({ restaurant, onClose }) => {
	const { t } = useTranslation("editorial");
	const form = useRestaurantFields(restaurant, [["moods"], ["collections"]], { onSaved: onClose });
	return (
		<FormikProvider value={form}>
			<SheetModal
				title={t("curation.title")}
				dirty={form.dirty}
				onClose={onClose}
				footer={<FormSubmit label={t("save")} />}
			>
				{Object.entries(CODES).map(([kind, codes]) => (
					<Section key={kind} title={t(`curation.${kind}`)} hint={t(`curation.${kind}Hint`)}>
						<ChipGroup
							kind={kind}
							codes={codes}
							label={t(`curation.${kind}`)}
							selected={form.values[kind]}
							onPress={(code) => form.setFieldValue(kind, toggled(form.values[kind], code))}
						/>
					</Section>
				))}
			</SheetModal>
		</FormikProvider>
	);
};

export default CurationModal;
