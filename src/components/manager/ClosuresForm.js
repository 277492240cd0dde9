import { FormikProvider } from "formik";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { closureSchema } from "../../../functions/domain/restaurantSchemas.js";
import { addDays } from "../../../functions/domain/time.js";
import { useOnline, useServices, useToast } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useForm from "../../hooks/useForm";
import useServiceDate from "../../hooks/useServiceDate";
import { colors } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import FieldError from "../global/FieldError";
import FormSubmit from "../global/FormSubmit";
import RowGroup from "../global/RowGroup";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import Section from "../global/Section";
import AffectedBookings from "./AffectedBookings";
import ClosureCard from "./ClosureCard";
import DateRow from "./DateRow";

const DAYS_AHEAD = 2 * 365;

const keyOf = ({ from, to }) => `${from} ${to}`;

/** Adds and removes closures. Those that are over are dropped at the next save. */
const ClosuresForm = ({ restaurant }) => {
	const { t } = useTranslation("manage");
	const { staff } = useServices();
	const online = useOnline();
	const toast = useToast();
	// By the hours alone, since yesterday's closure holds for as long as its late shift would run.
	const today = useServiceDate({ hours: restaurant.hours });
	const planned = restaurant.closures
		.filter(({ to }) => to >= today)
		.sort((a, b) => keyOf(a).localeCompare(keyOf(b)));

	const without = (closure) => planned.filter((other) => keyOf(other) !== keyOf(closure));
	const save = async (closures) => {
		const { id: restaurantId, menuRevision: revision } = restaurant;
		await staff.saveRestaurant({ restaurantId, revision, closures });
		toast(t("saved"));
	};
	const remove = useAction((closure) => save(without(closure)));
	const form = useForm({
		initialValues: { from: "", to: "" },
		validationSchema: closureSchema,
		onSubmit: async (closure, { resetForm }) => {
			await save([...without(closure), closure]);
			resetForm();
		},
	});
	useDiscardGuard(form.dirty);

	const { from, to } = form.values;
	const max = addDays(today, DAYS_AHEAD);
	const bookingsIn = (closure) => (
		<AffectedBookings restaurant={restaurant} closure={closure} conflicts={["closed"]} />
	);

	return (
		<FormikProvider value={form}>
			<Screen
				header={<ScreenHeader title={t("closures.title")} subtitle={restaurant.name} />}
				footer={<FormSubmit label={t("closures.add")} disabled={!form.dirty || remove.isPending} />}
			>
				<Section title={t("closures.new")} hint={t("closures.hint")}>
					<RowGroup>
						<DateRow
							title={t("closures.from")}
							value={from}
							min={today}
							max={max}
							onPick={(date) => form.setValues({ from: date, to: to < date ? date : to })}
						/>
						<DateRow
							title={t("closures.to")}
							value={to}
							min={from || today}
							max={max}
							onPick={(date) => form.setValues({ from: from || date, to: date })}
						/>
					</RowGroup>
					<FieldError error={form.errors.from ?? form.errors.to} />
					{form.dirty && bookingsIn(form.values)}
				</Section>
				<Section title={t("closures.planned")}>
					{planned.length === 0 && <AppText color={colors.muted}>{t("closures.none")}</AppText>}
					{planned.map((closure) => (
						<Fragment key={keyOf(closure)}>
							<ClosureCard
								closure={closure}
								today={today}
								disabled={!online || remove.isPending || form.isSubmitting}
								onRemove={() => remove.mutate(closure)}
							/>
							{bookingsIn(closure)}
						</Fragment>
					))}
				</Section>
			</Screen>
		</FormikProvider>
	);
};

export default ClosuresForm;
