import { useTranslation } from "react-i18next";
import { colors } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import SheetModal from "../global/SheetModal";
import AllergenChooser from "./AllergenChooser";

const AllergenModal = ({ onClose, ...props }) => {
	const { t } = useTranslation("menu");
	return (
		<SheetModal
			title={t("filter.title")}
			onClose={onClose}
			footer={<AppButton label={t("done")} onPress={onClose} />}
		>
			<AppText color={colors.muted}>{t("filter.hint")}</AppText>
			<AllergenChooser {...props} />
		</SheetModal>
	);
};

export default AllergenModal;
