import { StyleSheet, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import AppButton from "./AppButton";
import AppText from "./AppText";
import IconTile from "./IconTile";

/** A titled part of a page. Beside the title stands an `icon`, an `aside` view or an `action`. */
const Section = ({
	title,
	hint,
	icon,
	aside,
	action,
	variant = "heading",
	headerStyle,
	children,
}) => {
	const { isLarge } = useTextScale();
	return (
		<View style={styles.section}>
			<View style={[isLarge ? layout.wrap : layout.row, headerStyle]}>
				<View style={isLarge ? layout.share : layout.fill}>
					<AppText role="heading" variant={variant}>
						{title}
					</AppText>
					{Boolean(hint) && <AppText variant="small">{hint}</AppText>}
				</View>
				{icon && !isLarge && <IconTile icon={icon} />}
				{aside}
				{action && (
					<AppButton variant="text" compact style={!isLarge && styles.action} {...action} />
				)}
			</View>
			{children}
		</View>
	);
};

const styles = StyleSheet.create({
	section: { gap: 10 },
	action: { marginVertical: -10 },
});

export default Section;
