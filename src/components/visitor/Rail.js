import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRestaurants } from "../../hooks/useGuide";
import { paramsOf } from "../../utils/resultsParams";
import layout from "../../utils/styles/layout";
import { colors, sizes } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Loadable from "../global/Loadable";
import Section from "../global/Section";
import RailCard from "./RailCard";
import SideCarousel from "./SideCarousel";

const MOST_CARDS = 8;
const HEIGHT = 200;
const CARD_WIDTH = 172;

const renderItem = ({ item, wasDragged }) => (
	<RailCard card={item.card} metres={item.metres} wasDragged={wasDragged} />
);
const keyOf = ({ card }) => card.id;

/** A collection's first restaurants as a carousel, with the way to all of them. */
const Rail = ({ title, filters, empty, children }) => {
	const { t } = useTranslation("guide");
	const navigation = useNavigation();
	const found = useRestaurants(filters, { firstPage: MOST_CARDS });
	const first = useMemo(() => found.data?.results.slice(0, MOST_CARDS), [found.data]);
	const seeAll = {
		label: t("seeAll"),
		"aria-label": t("seeAllOf", { title }),
		onPress: () => navigation.navigate("Results", paramsOf(filters)),
	};

	return (
		<Section variant="title" title={title} action={seeAll} headerStyle={layout.gutter}>
			{children}
			<View style={!first && styles.waiting}>
				<Loadable source={found}>
					{() =>
						first.length > 0 ? (
							<SideCarousel
								key={first.map(keyOf).join()}
								data={first}
								renderItem={renderItem}
								keyExtractor={keyOf}
								height={HEIGHT}
								itemSize={CARD_WIDTH}
								snapMode="nearest"
								style={styles.carousel}
							/>
						) : (
							<AppText color={colors.muted} style={layout.gutter}>
								{empty}
							</AppText>
						)
					}
				</Loadable>
			</View>
		</Section>
	);
};

const styles = StyleSheet.create({
	waiting: { minHeight: HEIGHT },
	carousel: { marginLeft: sizes.gutter },
});

export default Rail;
