import { useTranslation } from "react-i18next";
import { dotted } from "../../utils/formats";
import Stepper from "../global/Stepper";

const MOST = 24;

/** How many of one line of the waiter's card. */
const QuantityStepper = ({ line, onChange }) => {
	const { t } = useTranslation();
	return (
		<Stepper
			label={dotted(line.dish.name, line.portion && t(`portions.${line.portion}`))}
			value={line.quantity}
			min={0}
			max={MOST}
			onChange={(quantity) => onChange(line, quantity)}
		/>
	);
};

export default QuantityStepper;
