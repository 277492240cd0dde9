import CalendarOff from "lucide-react-native/icons/calendar-off";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import { colors } from "../../utils/styles/theme";
import Card from "../global/Card";
import IconButton from "../global/IconButton";
import ListRow from "../global/ListRow";

const ClosureCard = ({ closure: { from, to }, today, disabled, onRemove }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const confirm = useConfirm();
	const style = [from, to].every((date) => date.startsWith(today.slice(0, 4))) ? "day" : "dated";
	const dates = [...new Set([from, to])].map((date) => format.date(date, style)).join(" – ");

	const ask = async () => {
		const question = {
			title: t("closures.reopen.title"),
			message: dates,
			action: t("closures.reopen.action"),
		};
		if (await confirm(question)) onRemove();
	};

	return (
		<Card flush>
			<ListRow
				icon={CalendarOff}
				title={dates}
				trailing={
					<IconButton
						icon={Trash}
						color={colors.muted}
						label={t("closures.remove", { dates })}
						disabled={disabled}
						onPress={ask}
					/>
				}
			/>
		</Card>
	);
};

export default ClosureCard;
