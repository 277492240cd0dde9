import { useState } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import SheetModal from "../global/SheetModal";
import OtherWeekdays from "./OtherWeekdays";

const CopySlotsModal = ({ weekday, onCopy, onClose }) => {
	const { t } = useTranslation("manage");
	const [targets, setTargets] = useState([]);
	const copy = () => {
		onCopy(targets);
		onClose();
	};
	return (
		<SheetModal
			title={t("slots.copyTo")}
			onClose={onClose}
			footer={<AppButton label={t("slots.copy")} disabled={targets.length === 0} onPress={copy} />}
		>
			<AppText color={colors.muted}>{t("slots.copyHint")}</AppText>
			<OtherWeekdays
				label={t("slots.copyTo")}
				besides={weekday}
				value={targets}
				onChange={setTargets}
			/>
		</SheetModal>
	);
};

export default CopySlotsModal;
