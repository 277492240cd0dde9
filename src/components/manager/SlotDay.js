import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Copy from "lucide-react-native/icons/copy";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
	copyOfDay,
	isOutsideHours,
	removalOf,
	slotsOn,
	suggestedRange,
} from "../../utils/slotPlan";
import layout from "../../utils/styles/layout";
import AppButton from "../global/AppButton";
import EmptyState from "../global/EmptyState";
import Notice from "../global/Notice";
import RowGroup from "../global/RowGroup";
import CopySlotsModal from "./CopySlotsModal";
import SlotRow from "./SlotRow";
import SlotsModal from "./SlotsModal";

/** One weekday of the week's `slots`. `onChange` takes the slots that change. */
const SlotDay = ({ hours, slots, weekday, onChange }) => {
	const { t } = useTranslation("manage");
	const [editing, setEditing] = useState(null);
	const [copying, setCopying] = useState(false);
	const ofDay = slotsOn(hours, slots, weekday);
	const outside = ofDay.filter((slot) => isOutsideHours(hours, slot));

	const remove = (some) => onChange(some.map(removalOf));
	const add = { icon: Plus, label: t("slots.addTimes"), onPress: () => setEditing({}) };

	return (
		<>
			{ofDay.length === 0 ? (
				<EmptyState
					icon={CalendarClock}
					title={t("slots.empty")}
					message={t("slots.emptyHint")}
					action={add}
				/>
			) : (
				<View style={layout.wideStack}>
					<View style={layout.wrap}>
						<AppButton variant="tonal" compact style={styles.button} {...add} />
						<AppButton
							variant="tonal"
							compact
							icon={Copy}
							label={t("slots.copyTo")}
							onPress={() => setCopying(true)}
							style={styles.button}
						/>
					</View>
					{outside.length > 0 && (
						<Notice
							tone="warning"
							message={t("slots.outside", { count: outside.length })}
							action={{ label: t("slots.removeOutside"), onPress: () => remove(outside) }}
						/>
					)}
					<RowGroup>
						{ofDay.map((slot) => (
							<SlotRow
								key={slot.time}
								slot={slot}
								isOutside={outside.includes(slot)}
								onEdit={() => setEditing({ slot })}
								onRemove={() => remove([slot])}
							/>
						))}
					</RowGroup>
					<AppButton
						variant="text"
						compact
						label={t("slots.clear")}
						onPress={() => remove(ofDay)}
					/>
				</View>
			)}
			{editing && (
				<SlotsModal
					hours={hours}
					weekday={weekday}
					slot={editing.slot}
					suggested={{ ...suggestedRange(hours, slots, weekday), covers: ofDay.at(-1)?.covers }}
					onDone={(made) => onChange(editing.slot ? [removalOf(editing.slot), ...made] : made)}
					onClose={() => setEditing(null)}
				/>
			)}
			{copying && (
				<CopySlotsModal
					weekday={weekday}
					onCopy={(targets) => onChange(copyOfDay(slots, weekday, targets))}
					onClose={() => setCopying(false)}
				/>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	button: { flexGrow: 1 },
});

export default SlotDay;
