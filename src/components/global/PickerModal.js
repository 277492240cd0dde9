import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { colors, sizes } from "../../utils/styles/theme";
import AppText from "./AppText";
import CheckRow from "./CheckRow";
import SearchField from "./SearchField";
import SheetModal from "./SheetModal";

/** One choice from a long list. `search(text)` gives the items, `rowOf(item)` a CheckRow's props. */
const PickerModal = ({
	title,
	searchLabel,
	search,
	rowOf,
	onPick,
	onClose,
	footnote,
	children,
}) => {
	const { t } = useTranslation();
	const [text, setText] = useState("");
	const pick = (item) => {
		onClose();
		onPick(item);
	};
	return (
		<SheetModal tall title={title} onClose={onClose}>
			{children}
			<SearchField label={searchLabel} value={text} onChangeText={setText} />
			<FlatList
				data={search(text)}
				keyExtractor={(item) => rowOf(item).title}
				renderItem={({ item }) => (
					<CheckRow radio style={styles.row} onPress={() => pick(item)} {...rowOf(item)} />
				)}
				initialNumToRender={14}
				keyboardShouldPersistTaps="handled"
				ListEmptyComponent={
					<AppText color={colors.muted} center style={styles.note}>
						{t("nothingFound", { text })}
					</AppText>
				}
				ListFooterComponent={
					footnote && (
						<AppText variant="small" center style={styles.note}>
							{footnote}
						</AppText>
					)
				}
			/>
		</SheetModal>
	);
};

const styles = StyleSheet.create({
	row: { borderRadius: sizes.radius, paddingVertical: 8 },
	note: { padding: sizes.gutter },
});

export default PickerModal;
