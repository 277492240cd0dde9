import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useRestaurants } from "../../hooks/useGuide";
import { paramsOf } from "../../utils/resultsParams";
import layout from "../../utils/styles/layout";
import { colors, sizes } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Loadable from "../global/Loadable";
import Section from "../global/Section";
import Skeleton from "../global/Skeleton";
import RailCarousel from "./RailCarousel";

const MOST_CARDS = 8;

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

			<Loadable source={found} skeleton={<Skeleton shape="rail" style={styles.waiting} />}>
				{() =>
					first.length > 0 ? (
						<RailCarousel results={first} label={t("pagesOf", { title })} />
					) : (
						<AppText color={colors.muted} style={layout.gutter}>
							{empty}
						</AppText>
					)
				}
			</Loadable>
		</Section>
	);
};

const styles = StyleSheet.create({
	waiting: { marginLeft: sizes.gutter },
});

export default Rail;
