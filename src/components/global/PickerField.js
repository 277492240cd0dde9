import { StyleSheet } from "react-native";
import { colors } from "../../utils/styles/theme";
import Card from "./Card";
import FieldError from "./FieldError";
import ListRow from "./ListRow";

/** A form's row that opens a picker, framed as its text fields are. */
const PickerField = ({ error, ...row }) => (
	<>
		<Card flush style={error ? styles.wrong : styles.field}>
			<ListRow {...row} />
		</Card>
		{error && <FieldError error={error} />}
	</>
);

const styles = StyleSheet.create({
	field: { borderColor: colors.outline },
	wrong: { borderWidth: 2, borderColor: colors.accentText },
});

export default PickerField;
