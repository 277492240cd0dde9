import { StyleSheet, View } from "react-native";
import { tones } from "../../utils/styles/theme";
import Icon from "./Icon";

const IconTile = ({ icon, tone = "info", size = 40, round }) => (
	<View
		style={[
			styles.tile,
			{
				width: size,
				height: size,
				borderRadius: size * (round ? 0.5 : 0.3),
				backgroundColor: tones[tone].ground,
			},
		]}
	>
		<Icon of={icon} size={size / 2} color={tones[tone].color} />
	</View>
);

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center" },
});

export default IconTile;
