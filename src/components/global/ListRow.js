import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { colors, space } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

/**
 * A row with any `leading` view, or an `icon` that gives way to large text. One that can be tapped
 * ends in a chevron by default.
 */
const ListRow = ({ icon, tone, leading, title, subtitle, trailing, style, children, ...props }) => {
	const { isLarge } = useTextScale();
	const Frame = props.onPress ? Touchable : View;
	return (
		<Frame style={[layout.wideRow, styles.row, style]} {...props}>
			{icon ? !isLarge && <IconTile icon={icon} tone={tone} /> : leading}
			<View style={layout.fill}>
				<AppText variant="strong">{title}</AppText>
				{Boolean(subtitle) && <AppText variant="small">{subtitle}</AppText>}
				{children}
			</View>
			{trailing === undefined && props.onPress ? (
				<Icon of={ChevronRight} color={colors.muted} />
			) : (
				trailing
			)}
		</Frame>
	);
};

const styles = StyleSheet.create({
	row: { minHeight: 54, paddingHorizontal: 14, paddingVertical: space.m },
});

export default ListRow;
