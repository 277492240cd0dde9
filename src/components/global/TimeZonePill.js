import Globe from "lucide-react-native/icons/globe";
import { useTranslation } from "react-i18next";
import { madridOffset } from "../../../functions/domain/time.js";
import Pill from "./Pill";

/** Whether the phone's clock differs from Barcelona's on a date. */
export const isAwayOn = (date) => {
	const noon = new Date(`${date}T12:00:00Z`);
	return -noon.getTimezoneOffset() !== madridOffset(noon.getTime());
};

const TimeZonePill = ({ date, ...props }) => {
	const { t } = useTranslation();
	return isAwayOn(date) && <Pill icon={Globe} label={t("barcelonaTime")} {...props} />;
};

export default TimeZonePill;
