import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { INGREDIENT } from "../../../functions/domain/translation.js";
import useIsNarrow from "../../hooks/useIsNarrow";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { colors, sizes, space, textGrowth, tones } from "../../utils/styles/theme";
import FieldError from "../global/FieldError";
import IconButton from "../global/IconButton";
import SpanishText from "./SpanishText";

/** A Spanish text beside the field for its translation. `offer` is the glossary's. */
const TranslationRow = ({ entry, offer, error, onChangeText, ...props }) => {
	const { t } = useTranslation("editorial");
	const { fonts } = useTheme();
	const [focused, setFocused] = useState(false);
	const [height, setHeight] = useState(0);
	// Two narrow columns would break words.
	const column = !useIsNarrow() && layout.fill;
	const name = t(`queue.fields.${entry.field}`);
	return (
		<View style={column ? styles.row : styles.stacked}>
			<View style={column}>
				<SpanishText
					source={entry.source}
					translatedFrom={entry.translatedFrom}
					style={styles.grow}
				/>
			</View>
			<View style={[column, styles.target]}>
				<View
					style={[styles.grow, styles.frame, focused && styles.focused, error && styles.faulty]}
				>
					<View style={layout.fill}>
						<TextInput
							aria-label={dotted(name, entry.field === INGREDIENT && entry.source)}
							aria-invalid={Boolean(error)}
							placeholder={offer ?? name}
							placeholderTextColor={colors.muted}
							value={entry.target}
							onChangeText={onChangeText}
							maxFontSizeMultiplier={textGrowth.most}
							multiline
							scrollEnabled={false}
							// The phone's dictionary is seldom that of the language being typed.
							autoCorrect={false}
							autoCapitalize={entry.field === INGREDIENT ? "none" : "sentences"}
							onFocus={() => setFocused(true)}
							onBlur={() => setFocused(false)}
							onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
							style={[
								fonts.body,
								styles.grow,
								styles.input,
								{ minHeight: Math.max(height, sizes.target) },
							]}
							{...props}
						/>
					</View>
					{Boolean(offer) && (
						<IconButton
							icon={Plus}
							label={t("queue.useOffer", { offer })}
							{...tones.info}
							onPress={() => onChangeText(offer)}
							style={styles.offer}
						/>
					)}
				</View>
				<FieldError error={error} />
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: space.s },
	stacked: { gap: space.xs, marginBottom: space.xs },
	target: { gap: space.xs },
	grow: { flexGrow: 1 },
	frame: {
		flexDirection: "row",
		borderRadius: sizes.radius,
		borderWidth: 1,
		borderColor: colors.outline,
	},
	focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
	faulty: { borderColor: colors.accentText },
	offer: { height: "auto", borderRadius: sizes.radius - 1 },
	input: {
		// A phone's field grows by itself; a browser's has to be measured.
		height: Platform.select({ web: sizes.target }),
		paddingHorizontal: space.m,
		paddingTop: 10,
		paddingBottom: 10,
		color: colors.text,
		textAlignVertical: "top",
		outlineWidth: 0,
		outlineStyle: "solid",
	},
});

export default TranslationRow;
