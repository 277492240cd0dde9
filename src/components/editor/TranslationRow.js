import BookA from "lucide-react-native/icons/book-a";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { INGREDIENT } from "../../../functions/domain/translation.js";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import FieldError from "../global/FieldError";
import SpanishText from "./SpanishText";

/** A Spanish text beside the field for its translation. `offer` is the glossary's. */
const TranslationRow = ({ entry, offer, error, onChangeText, onBlur, ...props }) => {
	const { t } = useTranslation("editorial");
	const { fonts } = useTheme();
	const [focused, setFocused] = useState(false);
	const [height, setHeight] = useState(0);
	const name = t(`queue.fields.${entry.field}`);
	return (
		<View style={styles.row}>
			<View style={layout.fill}>
				<SpanishText
					source={entry.source}
					translatedFrom={entry.translatedFrom}
					style={styles.grow}
				/>
			</View>
			<View style={styles.target}>
				<View
					style={[styles.grow, styles.frame, focused && styles.focused, error && styles.faulty]}
				>
					<TextInput
						aria-label={dotted(name, entry.field === INGREDIENT && entry.source)}
						aria-invalid={Boolean(error)}
						placeholder={name}
						placeholderTextColor={colors.muted}
						value={entry.target}
						onChangeText={onChangeText}
						multiline
						// The phone's dictionary is seldom that of the language being typed.
						autoCorrect={false}
						autoCapitalize={entry.field === INGREDIENT ? "none" : "sentences"}
						onFocus={() => setFocused(true)}
						onBlur={() => {
							setFocused(false);
							onBlur();
						}}
						onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
						style={[fonts.body, styles.grow, styles.input, { minHeight: height }]}
						{...props}
					/>
				</View>
				{Boolean(offer) && (
					<AppButton
						compact
						variant="tonal"
						icon={BookA}
						label={offer}
						aria-label={t("queue.useOffer", { offer })}
						onPress={() => onChangeText(offer)}
					/>
				)}
				<FieldError error={error} />
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: space.s },
	target: { flex: 1, gap: space.xs },
	grow: { flexGrow: 1 },
	frame: { borderRadius: sizes.radius, borderWidth: 1, borderColor: colors.outline },
	focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
	faulty: { borderColor: colors.accentText },
	input: {
		height: sizes.target,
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
