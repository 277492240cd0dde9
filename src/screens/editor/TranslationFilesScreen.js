import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TARGET_LANGUAGES } from "../../../functions/domain/codes.js";
import { untranslatedItems } from "../../../functions/domain/translation.js";
import LanguageChips from "../../components/editor/LanguageChips";
import TranslationExportCard from "../../components/editor/TranslationExportCard";
import TranslationImportReview from "../../components/editor/TranslationImportReview";
import UncheckedMenuNotice from "../../components/editor/UncheckedMenuNotice";
import ChooseFileCard from "../../components/global/ChooseFileCard";
import Notice from "../../components/global/Notice";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import WaitingScreen from "../../components/global/WaitingScreen";
import { useServices } from "../../context/AppContext";
import useFileImport from "../../hooks/useFileImport";
import useMenuOutline from "../../hooks/useMenuOutline";
import { space } from "../../utils/styles/theme";

const TranslationFilesScreen = ({ route, navigation }) => {
	const { restaurantId } = route.params;
	const language =
		TARGET_LANGUAGES.find((code) => code === route.params.language) ?? TARGET_LANGUAGES[0];
	const { t } = useTranslation("sheets");
	const { sheets } = useServices();
	const source = useMenuOutline(restaurantId);
	const upload = useFileImport((input) =>
		sheets.importTranslations({ restaurantId, language, ...input }),
	);

	if (upload.file) return <TranslationImportReview upload={upload} language={language} />;
	if (!source.data) return <WaitingScreen source={source} title={t("translations.title")} />;
	const menu = source.data;

	const choose = (code) => {
		upload.reset();
		navigation.setParams({ language: code });
	};

	return (
		<Screen
			header={
				<ScreenHeader
					title={t("translations.title")}
					subtitle={menu.restaurant.name}
					tabs={
						<LanguageChips
							languages={TARGET_LANGUAGES}
							value={language}
							onChange={choose}
							style={styles.languages}
						/>
					}
				/>
			}
		>
			{source.failedCheck && <UncheckedMenuNotice check={source.failedCheck} />}
			{upload.result && <Notice icon={CircleCheck} title={t("translations.imported")} />}
			<TranslationExportCard
				restaurantId={restaurantId}
				language={language}
				due={untranslatedItems(menu, language).length}
			/>
			<ChooseFileCard
				upload={upload}
				title={t("translations.chooseTitle")}
				hint={t("translations.chooseHint")}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	languages: { marginTop: space.xs, marginBottom: space.m },
});

export default TranslationFilesScreen;
