import FileDown from "lucide-react-native/icons/file-down";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useOnline, useServices } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import { colors } from "../../utils/styles/theme";
import ListRow from "../global/ListRow";
import RowGroup from "../global/RowGroup";

/** Hands the template or the current menu to the share sheet. */
const MenuDownloads = ({ restaurant }) => {
	const { t } = useTranslation("sheets");
	const { sheets, files } = useServices();
	const online = useOnline();
	const download = useAction(async (kind) =>
		files.share(
			await sheets.exportMenu({ restaurantId: restaurant.id, template: kind === "template" }),
		),
	);

	const row = (kind, icon) => (
		<ListRow
			icon={icon}
			title={t(`menu.${kind}`)}
			subtitle={t(`menu.${kind}Hint`)}
			trailing={
				download.isPending && download.variables === kind ? (
					<ActivityIndicator color={colors.primary} />
				) : undefined
			}
			disabled={!online || download.isPending}
			onPress={() => download.mutate(kind)}
		/>
	);

	return (
		<RowGroup>
			{row("template", FileSpreadsheet)}
			{row("export", FileDown)}
		</RowGroup>
	);
};

export default MenuDownloads;
