import { useNavigation } from "@react-navigation/native";
import { FormikProvider } from "formik";
import Clock from "lucide-react-native/icons/clock";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { weekdayOf } from "../../../functions/domain/time.js";
import { useServices, useToast } from "../../context/AppContext";
import useAffectedBookings from "../../hooks/useAffectedBookings";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useForm from "../../hooks/useForm";
import useServiceDate from "../../hooks/useServiceDate";
import { useStaffPart } from "../../hooks/useStaffData";
import { shiftsText } from "../../utils/shiftsText";
import { plannedSlots, slotWrites, withChanges, withoutSaved } from "../../utils/slotPlan";
import FormSubmit from "../global/FormSubmit";
import Notice from "../global/Notice";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import WaitingScreen from "../global/WaitingScreen";
import AffectedBookings from "./AffectedBookings";
import AffectedCheck from "./AffectedCheck";
import SlotDay from "./SlotDay";
import SlotWeek from "./SlotWeek";

/** Edits a whole week of slots, opening at `firstWeekday` or today's, and saves them together. */
const SlotEditor = ({ restaurant, firstWeekday }) => {
	const { t } = useTranslation("manage");
	const navigation = useNavigation();
	const { manage, newId } = useServices();
	const toast = useToast();
	const today = useServiceDate(restaurant);
	const [weekday, setWeekday] = useState(firstWeekday ?? weekdayOf(today));
	const { id: restaurantId, hours } = restaurant;
	const source = useStaffPart("slots", restaurantId);
	const stored = source.data;

	const form = useForm({
		initialValues: {},
		onSubmit: async (edits) => {
			await manage.saveSlots(restaurantId, slotWrites(stored, edits));
			await form.setValues((current) => withoutSaved(current, edits));
			toast(t("saved"));
		},
	});
	const slots = useMemo(() => stored && plannedSlots(stored, form.values), [stored, form.values]);
	const plan = { restaurant, slots, conflicts: slots ? ["noSlot", "overCovers"] : [] };
	const affected = useAffectedBookings(plan);
	const page = useRef(null);
	useDiscardGuard(form.dirty);

	const titles = { title: t("slots.title"), subtitle: restaurant.name };
	if (!slots) return <WaitingScreen source={source} {...titles} />;
	const shifts = shiftsText(hours, weekday);

	return (
		<FormikProvider value={form}>
			<Screen
				header={
					<ScreenHeader
						{...titles}
						tabs={<SlotWeek hours={hours} slots={slots} value={weekday} onChange={setWeekday} />}
					/>
				}
				scrollRef={page}
				footer={
					<>
						{(form.dirty || affected.error) && <AffectedCheck affected={affected} />}
						{affected.count > 0 && (
							<Notice
								tone="warning"
								title={t("affected.title", { count: affected.count })}
								action={{ label: t("affected.show"), onPress: () => page.current.scrollToEnd() }}
							/>
						)}
						<FormSubmit label={t("save")} disabled={!form.dirty} />
					</>
				}
			>
				<Notice
					tone="neutral"
					icon={Clock}
					title={shifts && t("profile.hours")}
					message={shifts || t("slots.closed")}
					action={{
						label: t("slots.editHours"),
						onPress: () => navigation.navigate("RestaurantProfile", { restaurantId, at: "hours" }),
					}}
				/>
				<SlotDay
					hours={hours}
					slots={slots}
					weekday={weekday}
					onChange={(changes) =>
						form.setValues((edits) => withChanges(stored, edits, changes, newId))
					}
				/>
				<AffectedBookings {...plan} withCheck={false} />
			</Screen>
		</FormikProvider>
	);
};

export default SlotEditor;
