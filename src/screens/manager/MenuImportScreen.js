import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppButton from "../../components/global/AppButton";
import AppText from "../../components/global/AppText";
import ChooseFileCard from "../../components/global/ChooseFileCard";
import EmptyState from "../../components/global/EmptyState";
import Icon from "../../components/global/Icon";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import Section from "../../components/global/Section";
import WaitingScreen from "../../components/global/WaitingScreen";
import ImportedDishCounts from "../../components/manager/ImportedDishCounts";
import MenuDownloads from "../../components/manager/MenuDownloads";
import MenuImportReview from "../../components/manager/MenuImportReview";
import { useServices } from "../../context/AppContext";
import useFileImport from "../../hooks/useFileImport";
import { useStaffRestaurant } from "../../hooks/useStaffData";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";

const TIPS = ["columns", "allergens", "again"];

const MenuImportScreen = ({ route, navigation }) => {
	const { restaurantId } = route.params;
	const { t } = useTranslation("sheets");
	const { sheets } = useServices();
	const source = useStaffRestaurant(restaurantId);
	const upload = useFileImport((input) => sheets.importMenu({ restaurantId, ...input }));

	if (upload.file) return <MenuImportReview upload={upload} />;
	if (!source.data) return <WaitingScreen source={source} title={t("menu.title")} />;
	const header = <ScreenHeader title={t("menu.title")} subtitle={source.data.name} />;

	if (upload.result) {
		const { dishes } = upload.result;
		const openEditor = () => navigation.popTo("MenuEditor", { restaurantId });
		return (
			<Screen
				header={header}
				footer={
					<>
						<AppButton label={t("menu.openEditor")} onPress={openEditor} />
						<AppButton variant="text" compact label={t("done")} onPress={upload.reset} />
					</>
				}
			>
				<EmptyState
					icon={CircleCheck}
					title={t("menu.imported")}
					message={dishes.some(({ status }) => status === "added") && t("menu.next")}
				>
					<View style={styles.counts}>
						<ImportedDishCounts dishes={dishes} />
					</View>
				</EmptyState>
			</Screen>
		);
	}

	return (
		<Screen header={header}>
			<ChooseFileCard upload={upload} title={t("menu.chooseTitle")} hint={t("menu.chooseHint")} />
			<MenuDownloads restaurant={source.data} />
			<Section title={t("menu.tipsTitle")}>
				{TIPS.map((tip) => (
					<View key={tip} style={styles.tip}>
						<Icon of={Check} size={18} />
						<AppText variant="small" style={layout.fill}>
							{t(`menu.tips.${tip}`)}
						</AppText>
					</View>
				))}
			</Section>
		</Screen>
	);
};

const styles = StyleSheet.create({
	counts: { alignSelf: "stretch", marginTop: space.m, marginHorizontal: -space.l },
	tip: { flexDirection: "row", gap: space.s },
});

export default MenuImportScreen;
