import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import welcome from "../../../assets/welcome.png";
import AppButton from "../../components/global/AppButton";
import AppText from "../../components/global/AppText";
import Screen from "../../components/global/Screen";
import Section from "../../components/global/Section";
import LanguageList from "../../components/visitor/LanguageList";
import Logo from "../../components/visitor/Logo";
import { useLanguage } from "../../context/AppContext";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { colors, sizes } from "../../utils/styles/theme";

const WelcomeScreen = () => {
	const { t } = useTranslation("guide");
	const { top } = useSafeAreaInsets();
	const { isLarge } = useTextScale();
	const { language, preview, choose } = useLanguage();
	return (
		<Screen
			header={<View style={{ height: top }} />}
			footer={<AppButton label={t("welcome.continue")} onPress={() => choose(language)} />}
		>
			<View style={isLarge ? layout.stack : layout.wideRow}>
				<Logo size={58} />
				<View style={layout.shrink}>
					<AppText variant="display" color={colors.primary}>
						{t("appName")}
					</AppText>
					<AppText color={colors.muted}>{t("welcome.tagline")}</AppText>
				</View>
			</View>
			{!isLarge && <Image source={welcome} accessibilityLabel="" style={styles.picture} />}
			<Section variant="title" title={t("welcome.title")} hint={t("welcome.hint")}>
				<LanguageList value={language} onChange={preview} />
			</Section>
		</Screen>
	);
};

const styles = StyleSheet.create({
	picture: { width: "100%", aspectRatio: 1050 / 330, borderRadius: sizes.radius },
});

export default WelcomeScreen;
