import { StyleSheet, View } from "react-native";
import useIsNarrow from "../../hooks/useIsNarrow";
import useTextScale from "../../hooks/useTextScale";
import { space } from "../../utils/styles/theme";
import ListRow from "../global/ListRow";

/** A row with a `status` pill, which moves under the texts where it would break their words. */
const StatusRow = ({ leading, status, ...props }) => {
	const narrow = useIsNarrow();
	const { isLarge } = useTextScale();
	return (
		<ListRow leading={!isLarge && leading} trailing={!narrow && status} {...props}>
			{narrow && <View style={styles.below}>{status}</View>}
		</ListRow>
	);
};

const styles = StyleSheet.create({
	below: { alignItems: "flex-start", marginTop: space.xs },
});

export default StatusRow;
