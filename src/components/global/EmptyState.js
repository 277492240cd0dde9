import { ScrollView, StyleSheet } from "react-native";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppButton from "./AppButton";
import AppText from "./AppText";
import IconTile from "./IconTile";

/** Says why there is nothing to show. `action` holds the props of the button that helps. */
const EmptyState = ({ icon, tone, title, message, action, children }) => (
	<ScrollView
		alwaysBounceVertical={false}
		keyboardShouldPersistTaps="handled"
		contentContainerStyle={styles.state}
	>
		<IconTile icon={icon} tone={tone} size={64} />
		<AppText variant="title" center>
			{title}
		</AppText>
		{Boolean(message) && (
			<AppText color={colors.muted} center>
				{message}
			</AppText>
		)}
		{action && <AppButton style={styles.action} {...action} />}
		{children}
	</ScrollView>
);

const styles = StyleSheet.create({
	state: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: space.m,
		paddingVertical: space.xl,
		paddingHorizontal: sizes.gutter,
	},
	action: { marginTop: space.xs, minWidth: 180 },
});

export default EmptyState;
