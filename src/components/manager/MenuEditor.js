import { useNavigation } from "@react-navigation/native";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import BookOpen from "lucide-react-native/icons/book-open";
import FileUp from "lucide-react-native/icons/file-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "../../../functions/domain/limits.js";
import { useOnline, useToast, useUserId } from "../../context/AppContext";
import useMenuEdits from "../../hooks/useMenuEdits";
import useMenuView from "../../hooks/useMenuView";
import useServiceDate from "../../hooks/useServiceDate";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import EmptyState from "../global/EmptyState";
import IconButton from "../global/IconButton";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import SearchField from "../global/SearchField";
import TabStrip from "../global/TabStrip";
import MenuEditorList from "./MenuEditorList";
import MenuOrder from "./MenuOrder";
import SectionModal from "./SectionModal";

const MenuEditor = ({ stored, savedAt }) => {
	const { t } = useTranslation("menuEditor");
	const navigation = useNavigation();
	const online = useOnline();
	const toast = useToast();
	const { id: restaurantId, name, managerIds } = stored.restaurant;
	const isManager = managerIds.includes(useUserId());
	const today = useServiceDate(stored.restaurant);
	const [menu, edit] = useMenuEdits(stored, today);
	const view = useMenuView(menu, today);
	const [ordering, setOrdering] = useState(false);
	const [addingSection, setAddingSection] = useState(false);

	if (ordering)
		return (
			<MenuOrder
				menu={menu}
				sectionId={view.sectionId}
				edit={edit}
				onDone={() => setOrdering(false)}
			/>
		);

	// A full menu says so before a form is filled in for nothing.
	const ifRoomFor = (part, add) =>
		menu[part].length < LIMITS[part] ? add() : toast(t(`reasons.too-many-${part}`));
	const addDish = (sectionId) =>
		ifRoomFor("dishes", () =>
			navigation.navigate("DishForm", { restaurantId, ...(sectionId && { sectionId }) }),
		);
	const addSection = {
		label: t("addSection"),
		disabled: !online,
		onPress: () => ifRoomFor("sections", () => setAddingSection(true)),
	};
	const importMenu = {
		icon: FileUp,
		label: t("import"),
		onPress: () => navigation.navigate("MenuImport", { restaurantId }),
	};

	const hasSections = menu.sections.length > 0;
	const header = hasSections ? (
		<ScreenHeader
			title={t("title")}
			subtitle={dotted(name, t("dishes", { count: menu.dishes.length }))}
			action={
				<View style={styles.tools}>
					{isManager && <IconButton {...importMenu} />}
					<IconButton
						icon={ArrowUpDown}
						label={t("order.start")}
						onPress={() => setOrdering(true)}
					/>
				</View>
			}
			tabs={<TabStrip tabs={view.tabs} value={view.tab} onChange={view.setTab} />}
		>
			<SearchField label={t("search")} value={view.text} onChangeText={view.setText} />
		</ScreenHeader>
	) : (
		<ScreenHeader title={t("title")} subtitle={name} />
	);
	const footer = hasSections && (
		<View style={styles.buttons}>
			<AppButton variant="tonal" style={[layout.fill, styles.button]} {...addSection} />
			<AppButton
				label={t("addDish")}
				style={[layout.fill, styles.button]}
				onPress={() => addDish(view.sectionId)}
			/>
		</View>
	);

	return (
		<Screen scroll={false} savedAt={savedAt} header={header} footer={footer}>
			{hasSections ? (
				<MenuEditorList menu={menu} view={view} today={today} edit={edit} onAddDish={addDish} />
			) : (
				<EmptyState
					icon={BookOpen}
					title={t("empty.title")}
					message={t("empty.message")}
					action={addSection}
				>
					{isManager && <AppButton variant="text" compact {...importMenu} />}
				</EmptyState>
			)}
			{addingSection && (
				<SectionModal
					restaurantId={restaurantId}
					onSaved={view.showSection}
					onClose={() => setAddingSection(false)}
				/>
			)}
		</Screen>
	);
};

const styles = StyleSheet.create({
	tools: { flexDirection: "row", marginRight: -space.s },
	buttons: { flexDirection: "row", gap: space.s },
	button: { paddingHorizontal: space.s },
});

export default MenuEditor;
