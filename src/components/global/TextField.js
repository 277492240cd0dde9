import { Platform, StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import layout from "../../utils/styles/layout";
import { colors, sizes, space, textGrowth } from "../../utils/styles/theme";
import AppText from "./AppText";
import FieldError from "./FieldError";
import FieldLabel, { ROOM_FOR_LABEL } from "./FieldLabel";

// iOS brings the cursor out from under the keyboard only in a field that does not scroll itself.
const GROWING = Platform.select({ ios: { scrollEnabled: false, numberOfLines: undefined } });

/** A labelled input. `error` is a reason code. With `limit`, it counts characters and cuts none. */
const TextField = ({ label, error, hint, limit, style, ...props }) => (
	<View style={[styles.field, style]}>
		<TextInput
			mode="outlined"
			aria-label={label}
			aria-invalid={Boolean(error)}
			error={Boolean(error)}
			style={[styles.input, !props.multiline && styles.oneLine]}
			outlineStyle={styles.outline}
			placeholderTextColor={colors.muted}
			maxFontSizeMultiplier={textGrowth.input}
			{...props}
			{...(props.multiline && GROWING)}
		/>
		<FieldLabel text={label} color={error ? colors.accentText : colors.muted} />
		{Boolean(error || hint || limit) && (
			<View style={layout.row}>
				<View style={layout.fill}>
					{error ? <FieldError error={error} /> : <AppText variant="small">{hint}</AppText>}
				</View>
				{limit && (
					<AppText
						variant="small"
						color={props.value.length > limit ? colors.accentText : colors.muted}
					>{`${props.value.length}/${limit}`}</AppText>
				)}
			</View>
		)}
	</View>
);

const styles = StyleSheet.create({
	field: { gap: space.xs },
	input: { marginTop: ROOM_FOR_LABEL },
	oneLine: { height: sizes.field },
	outline: { borderRadius: sizes.radius },
});

export default TextField;
