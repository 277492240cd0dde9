import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { colors, sizes, textGrowth } from "../../utils/styles/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";

const SearchField = ({ label, value, onChangeText, ...props }) => {
	const { t } = useTranslation();
	const { fontFamily, fontSize } = useTheme().fonts.input;
	const [focused, setFocused] = useState(false);
	const hasRoomForIcon = useTextScale().scale < textGrowth.pinned;
	return (
		<View style={[layout.row, styles.field, focused && styles.focused]}>
			{hasRoomForIcon && <Icon of={Search} color={colors.muted} />}
			<TextInput
				role="searchbox"
				aria-label={label}
				placeholder={label}
				placeholderTextColor={colors.muted}
				value={value}
				onChangeText={onChangeText}
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				autoCorrect={false}
				autoCapitalize="none"
				enterKeyHint="search"
				maxFontSizeMultiplier={textGrowth.pinned}
				maxLength={100}
				style={[styles.input, { fontFamily, fontSize }]}
				{...props}
			/>
			{value !== "" && (
				<IconButton
					icon={X}
					label={t("clearSearch")}
					color={colors.muted}
					onPress={() => onChangeText("")}
				/>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	field: {
		paddingLeft: 14,
		borderRadius: sizes.radius,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.ground,
	},
	focused: { borderColor: colors.primary },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 48,
		color: colors.text,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
});

export default SearchField;
