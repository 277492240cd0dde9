import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { COLLECTIONS, MOODS } from "../../../functions/domain/codes.js";
import { NO_FILTERS } from "../../../functions/domain/finder.js";
import ChipGroup from "../../components/global/ChipGroup";
import Loadable from "../../components/global/Loadable";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import Logo from "../../components/visitor/Logo";
import NearMeRail from "../../components/visitor/NearMeRail";
import Rail from "../../components/visitor/Rail";
import { useGuide } from "../../hooks/useGuide";
import useTextScale from "../../hooks/useTextScale";
import { colors, sizes, space } from "../../utils/styles/theme";

const RAILS = COLLECTIONS.map((collection) => ({ ...NO_FILTERS, collection }));
const WIDEST_MOOD = 160;

const DiscoverScreen = ({ navigation }) => {
	const { t } = useTranslation("guide");
	const guide = useGuide();
	const { scale } = useTextScale();
	// Shortest first, which fills the fewest rows.
	const byLength = [...MOODS].sort((a, b) => t(`moods.${a}`).length - t(`moods.${b}`).length);
	return (
		<Screen
			scroll={false}
			savedAt={guide.savedAt}
			header={
				<ScreenHeader
					open
					eyebrow={t("discover.eyebrow")}
					title={t("discover.title")}
					action={<Logo size={42} />}
				/>
			}
		>
			<ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
				<View style={styles.moods}>
					<ChipGroup
						kind="moods"
						label={t("finder.mood")}
						codes={byLength}
						chipStyle={[styles.mood, { maxWidth: WIDEST_MOOD * scale }]}
						onPress={(mood) => navigation.navigate("Results", { mood })}
					/>
				</View>
				{guide.error && !guide.data ? (
					<Loadable source={guide} />
				) : (
					<>
						{RAILS.map((filters) => (
							<Rail
								key={filters.collection}
								title={t(`collections.${filters.collection}`)}
								filters={filters}
								empty={t("discover.emptyCollection")}
							/>
						))}
						<NearMeRail />
					</>
				)}
			</ScrollView>
		</Screen>
	);
};

const styles = StyleSheet.create({
	page: { flexGrow: 1, gap: space.l, paddingBottom: sizes.gutter },
	moods: {
		paddingHorizontal: sizes.gutter,
		paddingBottom: space.m,
		backgroundColor: colors.card,
		borderBottomWidth: 1,
		borderBottomColor: colors.border,
	},
	mood: { flexGrow: 1, paddingHorizontal: 5, gap: 4 },
});

export default DiscoverScreen;
