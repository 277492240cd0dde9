import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../functions/domain/limits.js";
import Section from "./Section";
import Stepper from "./Stepper";

const PartySizePicker = (props) => {
	const { t } = useTranslation("booking");
	return (
		<Section
			title={t("partySize")}
			hint={t("partyRange")}
			aside={<Stepper label={t("partySize")} min={1} max={LIMITS.partySize} {...props} />}
		/>
	);
};

export default PartySizePicker;
