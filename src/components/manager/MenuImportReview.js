import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import ImportProblemCard from "../global/ImportProblemCard";
import ImportReview from "../global/ImportReview";
import Notice from "../global/Notice";
import ImportedDishCard from "./ImportedDishCard";
import ImportedDishCounts from "./ImportedDishCounts";

const GROUPS = ["losing", "changed", "added", "unchanged"];

const groupOf = (dish) =>
	dish.removedAllergens.length + dish.removedTraces.length > 0 ? "losing" : dish.status;

const renderProblem = ({ item }) => <ImportProblemCard problem={item} />;
const renderDish = ({ item }) => <ImportedDishCard dish={item} />;

/** What a menu file would do: its problems first, then the dishes that would lose an allergen. */
const MenuImportReview = ({ upload }) => {
	const { t } = useTranslation("sheets");
	const format = useFormat();
	const confirm = useConfirm();
	if (!upload.preview.data) return <ImportReview upload={upload} />;

	const { dishes, problems, missingFromChart, ignoredColumns, ignoredSheets } = upload.preview.data;
	const dishesIn = (group) => dishes.filter((dish) => groupOf(dish) === group);
	const count = dishes.length - dishesIn("unchanged").length;
	const losing = dishesIn("losing").length;

	const apply = async () => {
		const question = {
			title: t("menu.confirmTitle", { count: losing }),
			message: t("menu.confirmMessage"),
			action: t("menu.confirmAction"),
			destructive: true,
		};
		if (losing === 0 || (await confirm(question))) upload.apply();
	};

	const unread = (key, names) =>
		names.length > 0 && <Notice tone="neutral" message={t(key, { names: names.join(", ") })} />;

	return (
		<ImportReview
			upload={upload}
			action={
				problems.length === 0 && count > 0 && { label: t("menu.apply", { count }), onPress: apply }
			}
			sections={[
				{ title: t("problems"), data: problems, renderItem: renderProblem },
				...GROUPS.map((group) => ({
					title: t(`menu.${group}`),
					data: dishesIn(group),
					renderItem: renderDish,
				})),
			]}
		>
			{problems.length > 0 ? (
				<Notice
					tone="alert"
					title={t("menu.problemCount", { count: problems.length })}
					message={t("menu.fixFirst")}
				/>
			) : (
				<>
					<ImportedDishCounts dishes={dishes} />
					{count === 0 && <Notice icon={CircleCheck} message={t("nothingNew")} />}
					{missingFromChart.length > 0 && (
						<Notice
							tone="warning"
							message={t("menu.missingFromChart", {
								allergens: format.allergens(missingFromChart),
							})}
						/>
					)}
				</>
			)}
			{unread("menu.ignoredColumns", ignoredColumns)}
			{unread("menu.ignoredSheets", ignoredSheets)}
		</ImportReview>
	);
};

export default MenuImportReview;
