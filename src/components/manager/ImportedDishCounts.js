import { useTranslation } from "react-i18next";
import CountTiles from "../global/CountTiles";

const TONES = { added: "info", changed: "warning", unchanged: "neutral" };

const ImportedDishCounts = ({ dishes }) => {
	const { t } = useTranslation("sheets");
	return (
		<CountTiles
			counts={Object.entries(TONES).map(([status, tone]) => ({
				label: t(`menu.${status}`),
				count: dishes.filter((dish) => dish.status === status).length,
				tone,
			}))}
		/>
	);
};

export default ImportedDishCounts;
