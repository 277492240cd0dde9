import Check from "lucide-react-native/icons/check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Heading from "lucide-react-native/icons/heading";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Store from "lucide-react-native/icons/store";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import IconTile from "../global/IconTile";
import Photo from "../global/Photo";
import Pill from "../global/Pill";
import StatusRow from "./StatusRow";

const STATUS_LOOKS = {
	missing: { icon: CircleDashed, tone: "alert" },
	stale: { icon: RefreshCw, tone: "warning" },
	done: { icon: Check, tone: "info" },
};
const ICONS = { restaurant: Store, section: Heading };

export const titleOf = ({ kind, item }) =>
	({ dish: item.originalName, section: item.title?.es, restaurant: item.name })[kind];

/** Names what a card of the queue translates. `sectionTitle` is a dish's. */
const TranslationHeading = ({ task, sectionTitle }) => {
	const { t } = useTranslation("editorial");
	const { kind, item, status } = task;
	return (
		<StatusRow
			leading={
				kind === "dish" ? (
					<Photo url={item.photoUrl} size={44} />
				) : (
					<IconTile icon={ICONS[kind]} size={44} />
				)
			}
			title={kind === "restaurant" ? t("queue.kinds.restaurant") : titleOf(task)}
			subtitle={kind === "section" ? t("queue.kinds.section") : sectionTitle}
			status={<Pill label={t(`queue.status.${status}`)} {...STATUS_LOOKS[status]} />}
			style={styles.flush}
		/>
	);
};

const styles = StyleSheet.create({
	flush: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});

export default memo(TranslationHeading);
