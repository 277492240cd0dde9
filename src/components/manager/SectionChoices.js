import { useTranslation } from "react-i18next";
import CheckRow from "../global/CheckRow";
import RowGroup from "../global/RowGroup";

const SectionChoices = ({ sections, value, onPick }) => {
	const { t } = useTranslation("menuEditor");
	return (
		<RowGroup role="radiogroup" aria-label={t("fields.sectionId")}>
			{sections.map(({ id, title }) => (
				<CheckRow
					key={id}
					radio
					title={title.es}
					checked={id === value}
					onPress={() => onPick(id)}
				/>
			))}
		</RowGroup>
	);
};

export default SectionChoices;
