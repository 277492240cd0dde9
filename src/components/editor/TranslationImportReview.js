import { useTranslation } from "react-i18next";
import CountTiles from "../global/CountTiles";
import ImportProblemCard from "../global/ImportProblemCard";
import ImportReview from "../global/ImportReview";
import Notice from "../global/Notice";
import ImportedTranslationCard from "./ImportedTranslationCard";

const renderProblem = ({ item }) => <ImportProblemCard problem={item} />;
const renderTranslation = ({ item }) => <ImportedTranslationCard translation={item} />;

/** What a translator's file would do, with the rows that it leaves out first. */
const TranslationImportReview = ({ upload, language }) => {
	const { t } = useTranslation("sheets");
	if (!upload.preview.data) return <ImportReview upload={upload} />;

	const { translations, skipped, problems, blank, remaining } = upload.preview.data;
	const count = translations.filter(({ status }) => status !== "unchanged").length;
	const canApply = problems.length === 0 && count > 0;
	const outlook =
		remaining > 0
			? t("translations.willRemain", { count: remaining })
			: t("translations.willFinish");

	return (
		<ImportReview
			upload={upload}
			action={canApply && { label: t("translations.apply", { count }), onPress: upload.apply }}
			sections={[
				{ title: t("problems"), data: problems, renderItem: renderProblem },
				{ title: t("translations.skipped"), data: skipped, renderItem: renderProblem },
				...["changed", "added"].map((status) => ({
					title: t(`translations.${status}`),
					data: translations.filter((each) => each.status === status),
					renderItem: renderTranslation,
				})),
			]}
		>
			<CountTiles
				counts={[
					{ label: t("translations.ready"), count, tone: "info" },
					{ label: t("translations.skipped"), count: skipped.length, tone: "alert" },
					{ label: t("translations.blank"), count: blank, tone: "warning" },
				]}
			/>
			{problems.length === 0 && (
				<Notice title={t(`languages.${language}`)} message={canApply ? outlook : t("nothingNew")} />
			)}
		</ImportReview>
	);
};

export default TranslationImportReview;
