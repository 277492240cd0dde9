import { useTranslation } from "react-i18next";
import { normalise } from "../../../functions/domain/text.js";
import { dotted } from "../../utils/formats";
import { searchNeighbourhoods } from "../../utils/neighbourhoods";
import PickerModal from "./PickerModal";

/** Picks a neighbourhood, `{code, name, label, lat, lng}`. `selected` is an official name. */
const NeighbourhoodModal = ({ selected, ...props }) => {
	const { t } = useTranslation();
	const rowOf = ({ name, label, district }) => ({
		title: label,
		subtitle: dotted(!normalise(name).endsWith(normalise(label)) && name, district),
		checked: name === selected,
	});
	return (
		<PickerModal
			title={t("neighbourhood.choose")}
			searchLabel={t("neighbourhood.search")}
			footnote={t("neighbourhood.credit")}
			search={searchNeighbourhoods}
			rowOf={rowOf}
			{...props}
		/>
	);
};

export default NeighbourhoodModal;
