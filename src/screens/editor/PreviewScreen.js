import Store from "lucide-react-native/icons/store";
import { useMemo, useState } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LANGUAGES } from "../../../functions/domain/codes.js";
import LanguageChips from "../../components/editor/LanguageChips";
import MenuPreview from "../../components/editor/MenuPreview";
import RestaurantPreviewModal from "../../components/editor/RestaurantPreviewModal";
import AppButton from "../../components/global/AppButton";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import WaitingScreen from "../../components/global/WaitingScreen";
import { useLanguage } from "../../context/AppContext";
import { useStaffMenu } from "../../hooks/useStaffData";
import { space } from "../../utils/styles/theme";

/** A restaurant of any status as a visitor would read it. The header stays in the editor's language. */
const PreviewScreen = ({ navigation, route }) => {
	const { restaurantId, language: asked } = route.params;
	const { t } = useTranslation("editorial");
	const { i18n, language: own } = useLanguage();
	const source = useStaffMenu(restaurantId);
	const [showsPage, setShowsPage] = useState(false);

	const language = LANGUAGES.includes(asked) ? asked : own;
	const visitors = useMemo(() => i18n.cloneInstance({ lng: language }), [i18n, language]);

	const menu = source.data;
	if (!menu)
		return <WaitingScreen title={t("preview.title")} source={source} skeleton="photoRows" />;
	return (
		<Screen
			scroll={false}
			header={
				<ScreenHeader
					open
					title={t("preview.title")}
					subtitle={menu.restaurant.name}
					action={
						<AppButton
							compact
							variant="tonal"
							icon={Store}
							label={t("guide:restaurant")}
							onPress={() => setShowsPage(true)}
						/>
					}
					tabs={
						<LanguageChips
							languages={[...new Set([own, ...LANGUAGES])]}
							value={language}
							onChange={(chosen) => navigation.setParams({ language: chosen })}
							style={styles.languages}
						/>
					}
				/>
			}
		>
			<I18nextProvider i18n={visitors}>
				<MenuPreview menu={menu} hiddenLabel={t("preview.hidden")} />
				{showsPage && (
					<RestaurantPreviewModal
						restaurant={menu.restaurant}
						onClose={() => setShowsPage(false)}
					/>
				)}
			</I18nextProvider>
		</Screen>
	);
};

const styles = StyleSheet.create({
	languages: { marginVertical: space.s },
});

export default PreviewScreen;
