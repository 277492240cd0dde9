import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePlace } from "../../context/AppContext";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";
import Pinned from "../global/Pinned";
import PlaceMap from "../global/PlaceMap";
import RestaurantCard from "./RestaurantCard";
import TableOffer from "./TableOffer";

/** Results as pins. A tapped pin opens its card. */
const ResultsMap = ({ results, table }) => {
	const origin = usePlace((place) => place.origin);
	const [selectedId, setSelectedId] = useState(null);
	const pins = useMemo(() => results.map(({ card }) => card), [results]);
	const selected = results.find(({ card }) => card.id === selectedId);
	return (
		<View style={layout.fill}>
			<PlaceMap
				pins={pins}
				origin={origin}
				selectedId={selectedId}
				onPinPress={setSelectedId}
				onPress={() => setSelectedId(null)}
				style={layout.fill}
			/>
			{selected && (
				<View style={styles.card}>
					<Pinned>
						<RestaurantCard
							card={selected.card}
							metres={selected.metres}
							footer={table && <TableOffer restaurantId={selectedId} table={table} />}
						/>
					</Pinned>
				</View>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	card: { position: "absolute", left: space.m, right: space.m, bottom: space.m },
});

export default ResultsMap;
