import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useFinder } from "../../context/AppContext";
import { dotted, priceSigns } from "../../utils/formats";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import { space } from "../../utils/styles/theme";
import useFormat from "../../hooks/useFormat";
import Card from "../global/Card";
import ListRow from "../global/ListRow";
import Photo from "../global/Photo";
import BookButton from "./BookButton";
import TableOffer from "./TableOffer";

/** The restaurant of a dish found by search or link, with its free times if a table is wished for. */
const ServedAtCard = ({ card }) => {
	const format = useFormat();
	const navigation = useNavigation();
	const table = useFinder((finder) => finder.table);
	return (
		<Card flush>
			<ListRow
				leading={<Photo url={card.photoUrl} size={48} />}
				title={card.name}
				subtitle={dotted(
					neighbourhoodLabel(card.neighbourhood),
					table ? format.table({ ...table, time: null }) : priceSigns(card.priceLevel),
				)}
				onPress={() => navigation.navigate("Restaurant", { restaurantId: card.id })}
				style={styles.row}
			/>
			{table ? (
				<TableOffer restaurantId={card.id} table={table} />
			) : (
				<BookButton compact restaurantId={card.id} style={styles.book} />
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	row: { paddingHorizontal: space.s, paddingVertical: space.s },
	book: { marginHorizontal: space.s, marginBottom: space.s },
});

export default ServedAtCard;
