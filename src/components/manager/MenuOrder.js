import { usePreventRemove } from "@react-navigation/native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { dishesIn, findById } from "../../../functions/domain/menu.js";
import { useOnline } from "../../context/AppContext";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { colors, space, tones } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import Card from "../global/Card";
import CardList from "../global/CardList";
import IconButton from "../global/IconButton";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import TabStrip from "../global/TabStrip";

const SECTIONS = "sections";
const STEPS = [
	{ name: "up", icon: ArrowUp, by: -1 },
	{ name: "down", icon: ArrowDown, by: 1 },
];

/** The editor while it reorders the sections, or the dishes of one. Back ends it, as Done does. */
const MenuOrder = ({ menu, sectionId, edit, onDone }) => {
	const { t } = useTranslation("menuEditor");
	const { isLarge } = useTextScale();
	const online = useOnline();
	const [tab, setTab] = useState(sectionId);
	usePreventRemove(true, onDone);

	const filled = menu.sections.filter(({ id }) => dishesIn(menu, id).length > 0);
	const section = findById(filled, tab);
	const items = section ? dishesIn(menu, section.id) : menu.sections;

	const move = (id, index) =>
		section
			? edit("moveDish", { dishId: id, sectionId: section.id, index })
			: edit("moveSection", { sectionId: id, index });

	const renderItem = ({ item, index }) => {
		const title = section ? item.originalName : item.title.es;
		return (
			<Card role="listitem" style={[layout.wrap, styles.row]}>
				<AppText variant="label" color={colors.muted} center style={styles.place}>
					{index + 1}
				</AppText>
				<AppText variant="strong" style={[layout.fill, isLarge && styles.ownLine]}>
					{title}
				</AppText>
				{STEPS.map(({ name, icon, by }) => (
					<IconButton
						key={name}
						icon={icon}
						label={t(`order.${name}`, { name: title })}
						{...tones.info}
						disabled={!online || !items[index + by]}
						onPress={() => move(item.id, index + by)}
					/>
				))}
			</Card>
		);
	};

	const tabs = [
		{ value: SECTIONS, label: t("order.sections") },
		...filled.map(({ id, title }) => ({ value: id, label: title.es })),
	];
	return (
		<Screen
			scroll={false}
			header={
				<ScreenHeader
					title={t("order.start")}
					subtitle={t("order.hint")}
					tabs={<TabStrip tabs={tabs} value={section?.id ?? SECTIONS} onChange={setTab} />}
				/>
			}
			footer={<AppButton label={t("done")} onPress={onDone} />}
		>
			<CardList
				key={section?.id}
				role="list"
				data={items}
				renderItem={renderItem}
				initialNumToRender={12}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	row: { padding: space.s, justifyContent: "flex-end" },
	ownLine: { minWidth: "75%" },
	place: { minWidth: 24 },
});

export default MenuOrder;
