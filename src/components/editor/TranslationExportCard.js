import FileDown from "lucide-react-native/icons/file-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline, useServices } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import { dotted } from "../../utils/formats";
import AppButton from "../global/AppButton";
import Card from "../global/Card";
import Notice from "../global/Notice";
import Section from "../global/Section";
import Segmented from "../global/Segmented";

const FORMATS = [
	{ value: "xlsx", label: "Excel (XLSX)" },
	{ value: "xliff", label: "XLIFF 1.2" },
];

/** Exports the `due` items of a language, and then gives the figures that a translator quotes by. */
const TranslationExportCard = ({ restaurantId, language, due }) => {
	const { t } = useTranslation("sheets");
	const { sheets, files } = useServices();
	const online = useOnline();
	const [format, setFormat] = useState(FORMATS[0].value);
	const { data: sent, ...exporting } = useAction(async () => {
		const { texts, words, ...file } = await sheets.exportTranslations({
			restaurantId,
			language,
			format,
		});
		await files.share(file);
		return { language, texts, words, fileName: file.fileName };
	});

	return (
		<Card>
			<Section
				title={t("translations.exportTitle")}
				hint={due > 0 ? t("translations.due", { count: due }) : t("reasons.nothing-to-translate")}
				icon={FileDown}
			/>
			{due > 0 && (
				<>
					<Segmented
						label={t("translations.format")}
						options={FORMATS}
						value={format}
						onChange={setFormat}
					/>
					<AppButton
						variant="tonal"
						label={t("translations.export")}
						busy={exporting.isPending}
						disabled={!online}
						onPress={() => exporting.mutate()}
					/>
					{sent?.language === language && (
						<Notice
							tone="neutral"
							title={sent.fileName}
							message={dotted(
								t("translations.texts", { count: sent.texts }),
								t("translations.words", { count: sent.words }),
							)}
						/>
					)}
				</>
			)}
		</Card>
	);
};

export default TranslationExportCard;
