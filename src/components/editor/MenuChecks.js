import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { GAPS, gapsOf } from "../../../functions/domain/completeness.js";
import AppText from "../global/AppText";
import IconTile from "../global/IconTile";
import ListRow from "../global/ListRow";
import Progress from "../global/Progress";
import RowGroup from "../global/RowGroup";
import Section from "../global/Section";
import { fixFor } from "./FailingDishCard";

const MARKS = {
	failed: { icon: X, tone: "urgent" },
	waiting: { icon: Minus, tone: "neutral" },
	passed: { icon: Check, tone: "info" },
};

/** The checks that a menu must pass to be published, the failed ones first. */
const MenuChecks = ({ menu: { restaurant, dishes } }) => {
	const { t } = useTranslation("editorial");
	const navigation = useNavigation();
	const count = dishes.length;

	const dishCheck = (gap) => {
		if (count === 0) return { name: gap, state: "waiting" };
		const failing = dishes.filter((dish) => gapsOf(dish).includes(gap));
		const subtitle = t("publish.dishesPassing", { done: count - failing.length, count });
		if (failing.length === 0) return { name: gap, state: "passed", subtitle };
		const onPress = () => navigation.navigate(...fixFor(gap, restaurant.id, failing[0].id));
		return { name: gap, state: "failed", subtitle, onPress };
	};
	const menuCheck =
		count > 0
			? { state: "passed", subtitle: t("dishes", { count }) }
			: {
					state: "failed",
					subtitle: t("menu:empty"),
					onPress: () => navigation.navigate("MenuEditor", { restaurantId: restaurant.id }),
				};
	const checks = [...GAPS.map(dishCheck), { name: "dishes", ...menuCheck }];
	const inState = (wanted) => checks.filter(({ state }) => state === wanted);
	const progress = { done: inState("passed").length, total: checks.length };

	return (
		<Section
			title={t("publish.completeness")}
			aside={<AppText variant="small">{t("publish.checksPassed", progress)}</AppText>}
		>
			<Progress {...progress} />
			<RowGroup>
				{Object.keys(MARKS)
					.flatMap(inState)
					.map(({ name, state, ...row }) => (
						<ListRow
							key={name}
							leading={<IconTile round size={30} {...MARKS[state]} />}
							title={t(`publish.checks.${name}`)}
							{...row}
						/>
					))}
			</RowGroup>
		</Section>
	);
};

export default MenuChecks;
