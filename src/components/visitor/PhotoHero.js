import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import layout from "../../utils/styles/layout";
import { sizes, space } from "../../utils/styles/theme";
import Photo from "../global/Photo";
import Pill from "../global/Pill";
import SideCarousel from "./SideCarousel";

export const HERO_HEIGHT = 290;
const WIDEST = 430;

/** A page's large photo, or its gallery. */
const PhotoHero = ({ urls, name }) => {
	const { t } = useTranslation("guide");
	const { width } = useWindowDimensions();
	// The sharp copy of a photo loads only once it is in view.
	const photo = (url, { isCurrent, hasMoved }) => (
		<Photo
			url={(isCurrent || hasMoved) && url}
			width={isCurrent && WIDEST}
			label={t("photoOf", { name })}
			style={layout.fill}
		/>
	);

	if (urls.length <= 1)
		return <View style={styles.single}>{photo(urls[0], { isCurrent: true })}</View>;
	return (
		<SideCarousel
			pages={urls}
			renderPage={photo}
			width={width}
			height={HERO_HEIGHT}
			label={t("photos")}
			renderIndicator={(index) => (
				<Pill
					tone="onPhoto"
					icon={Images}
					label={t("pageCount", { number: index + 1, total: urls.length })}
				/>
			)}
			indicatorStyle={styles.count}
		/>
	);
};

const styles = StyleSheet.create({
	single: { height: HERO_HEIGHT },
	count: { position: "absolute", right: sizes.gutter, bottom: space.m },
});

export default PhotoHero;
