import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useFormat from "../../hooks/useFormat";
import layout from "../../utils/styles/layout";
import { colors, space } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import Card from "../global/Card";
import Icon from "../global/Icon";
import IconText from "../global/IconText";
import Section from "../global/Section";
import SheetModal from "../global/SheetModal";
import DishPartValue from "./DishPartValue";

/** Shows `theirChanges`, has the user choose wherever there is a choice, and hands on the fields. */
const DishMergeModal = ({ changes, sections, onMerge, onClose }) => {
	const { t } = useTranslation("menuEditor");
	const format = useFormat();
	const [sides, setSides] = useState({});
	const taken = changes.map(({ part, options }) =>
		options.length === 1 ? options[0] : options.find(({ side }) => side === sides[part]),
	);

	const merge = () => {
		onClose();
		onMerge(Object.assign({}, ...taken.map(({ fields }) => fields)));
	};

	const choiceOf = (part, { side, fields, drops }) => {
		const chosen = sides[part] === side;
		return (
			<Card
				key={side}
				role="radio"
				aria-checked={chosen}
				onPress={() => setSides({ ...sides, [part]: side })}
				style={[layout.wideRow, chosen && styles.chosen]}
			>
				<View style={styles.version}>
					<AppText variant="label">{t(`conflict.${side}`)}</AppText>
					<DishPartValue part={part} fields={fields} sections={sections} />
					{drops.length > 0 && (
						<IconText
							icon={TriangleAlert}
							variant="tag"
							color={colors.accentText}
							text={t("conflict.drops", { allergens: format.allergens(drops) })}
						/>
					)}
				</View>
				<Icon
					of={chosen ? CircleCheck : Circle}
					size={26}
					color={chosen ? colors.primary : colors.outline}
				/>
			</Card>
		);
	};

	return (
		<SheetModal
			title={t("conflict.review")}
			onClose={onClose}
			footer={
				<AppButton
					label={t("conflict.apply")}
					disabled={taken.includes(undefined)}
					onPress={merge}
				/>
			}
		>
			<AppText color={colors.muted}>{t("conflict.intro")}</AppText>
			{changes.map(({ part, options }) => (
				<Section
					key={part}
					title={t(`fields.${part}`)}
					hint={options.length > 1 ? t("conflict.choose") : t("conflict.taken")}
				>
					{options.length > 1 ? (
						<View role="radiogroup" aria-label={t(`fields.${part}`)} style={layout.stack}>
							{options.map((option) => choiceOf(part, option))}
						</View>
					) : (
						<Card style={styles.settled}>
							<DishPartValue part={part} fields={options[0].fields} sections={sections} />
						</Card>
					)}
				</Section>
			))}
		</SheetModal>
	);
};

const styles = StyleSheet.create({
	version: { flex: 1, gap: space.xs },
	chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
	settled: { backgroundColor: colors.ground },
});

export default DishMergeModal;
