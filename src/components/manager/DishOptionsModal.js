import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import Ban from "lucide-react-native/icons/ban";
import FolderInput from "lucide-react-native/icons/folder-input";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { dishesIn } from "../../../functions/domain/menu.js";
import { useConfirm } from "../../context/AppContext";
import ListRow from "../global/ListRow";
import RowGroup from "../global/RowGroup";
import SheetModal from "../global/SheetModal";
import SwitchRow from "../global/SwitchRow";
import SectionChoices from "./SectionChoices";

/** What can be done to a dish without opening its form. `edit` is `useMenuEdits`'s. */
const DishOptionsModal = ({ menu, dish, today, edit, onClose }) => {
	const { t } = useTranslation("menuEditor");
	const confirm = useConfirm();
	const [moving, setMoving] = useState(false);

	const finish = (name, input) => {
		onClose();
		edit(name, { dishId: dish.id, ...input });
	};

	const moveTo = (sectionId) =>
		sectionId === dish.sectionId
			? onClose()
			: finish("moveDish", { sectionId, index: dishesIn(menu, sectionId).length });

	const remove = async () => {
		onClose();
		const agreed = await confirm({
			title: t("deleteTitle", { name: dish.originalName }),
			message: t("dish.deleteMessage"),
			action: t("delete"),
			destructive: true,
		});
		if (agreed) edit("deleteDish", { dishId: dish.id });
	};

	return (
		<SheetModal title={moving ? t("order.toSection") : dish.originalName} onClose={onClose}>
			{moving ? (
				<SectionChoices sections={menu.sections} value={dish.sectionId} onPick={moveTo} />
			) : (
				<RowGroup>
					<SwitchRow
						icon={Ban}
						title={t("soldOut")}
						subtitle={t("dish.soldOutHint")}
						value={dish.soldOutOn === today}
						onChange={(soldOut) => finish("setSoldOut", { soldOut })}
					/>
					{dishesIn(menu, dish.sectionId)[0].id !== dish.id && (
						<ListRow
							icon={ArrowUpToLine}
							title={t("order.first")}
							trailing={null}
							onPress={() => finish("moveDish", { sectionId: dish.sectionId, index: 0 })}
						/>
					)}
					{menu.sections.length > 1 && (
						<ListRow
							icon={FolderInput}
							title={t("order.toSection")}
							onPress={() => setMoving(true)}
						/>
					)}
					<ListRow
						icon={Trash}
						tone="alert"
						title={t("dish.delete")}
						trailing={null}
						onPress={remove}
					/>
				</RowGroup>
			)}
		</SheetModal>
	);
};

export default DishOptionsModal;
