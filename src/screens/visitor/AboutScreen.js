import Languages from "lucide-react-native/icons/languages";
import MapPin from "lucide-react-native/icons/map-pin";
import Shapes from "lucide-react-native/icons/shapes";
import Type from "lucide-react-native/icons/type";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/global/AppText";
import Card from "../../components/global/Card";
import Notice from "../../components/global/Notice";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import Section from "../../components/global/Section";
import FactRow from "../../components/visitor/FactRow";
import Logo from "../../components/visitor/Logo";
import layout from "../../utils/styles/layout";

const AboutScreen = () => {
	const { t } = useTranslation("account");
	return (
		<Screen header={<ScreenHeader title={t("about.title")} />}>
			<View style={layout.wideRow}>
				<Logo size={52} />
				<AppText variant="display">{t("appName")}</AppText>
			</View>
			<AppText>{t("about.intro")}</AppText>
			<Notice tone="warning" message={t("about.allergens")} />
			<Section title={t("about.credits")}>
				<Card>
					<FactRow icon={MapPin} text={t("neighbourhood.credit")} />
					<FactRow icon={Type} text={t("about.fonts")} />
					<FactRow icon={Shapes} text={t("about.icons")} />
					<FactRow icon={Languages} text={t("about.translations")} />
				</Card>
			</Section>
		</Screen>
	);
};

export default AboutScreen;
