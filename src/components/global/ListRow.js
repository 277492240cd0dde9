import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
import { colors, space } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

/** A row with an `icon` or any `leading` view. One that can be tapped ends in a chevron by default. */
const ListRow = ({ icon, tone, leading, title, subtitle, trailing, style, children, ...props }) => {
	const Frame = props.onPress ? Touchable : View;
	return (
		<Frame style={[layout.wideRow, styles.row, style]} {...props}>
			{icon ? <IconTile icon={icon} tone={tone} /> : leading}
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
