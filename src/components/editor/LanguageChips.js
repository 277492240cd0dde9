import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import layout from "../../utils/styles/layout";
import Chip from "../global/Chip";

/** One of some `languages`, in a row that scrolls from edge to edge. */
const LanguageChips = ({ languages, value, onChange, style }) => {
	const { t } = useTranslation();
	const strip = useRef(null);
	// A screen may open on a language that lies beyond the edge.
	const reveal = ({ nativeEvent: { layout: chip } }) =>
		strip.current?.scrollTo({ x: Math.max(0, chip.x - 2 * chip.width), animated: false });
	return (
		<ScrollView
			ref={strip}
			role="radiogroup"
			aria-label={t("language")}
			horizontal
			showsHorizontalScrollIndicator={false}
			style={[styles.strip, style]}
			contentContainerStyle={[layout.row, layout.gutter]}
		>
			{languages.map((language) => (
				<Chip
					key={language}
					role="radio"
					label={t(`languages.${language}`)}
					selected={language === value}
					onLayout={(event) => language === value && reveal(event)}
					onPress={() => onChange(language)}
				/>
			))}
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	strip: { flexGrow: 0, flexShrink: 0 },
});

export default LanguageChips;
