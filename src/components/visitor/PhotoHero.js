import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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
	const [index, setIndex] = useState(0);
	// The sharp copy of a photo loads only once it is in view.
	const photoAt = (position) => (
		<Photo
			url={urls[position]}
			width={position === index && WIDEST}
			label={t("photoOf", { name })}
			style={layout.fill}
		/>
	);

	if (urls.length <= 1) return <View style={styles.single}>{photoAt(0)}</View>;
	return (
		<View>
			<SideCarousel
				data={urls}
				renderItem={({ index: position }) => photoAt(position)}
				height={HERO_HEIGHT}
				onSnapToItem={setIndex}
			/>
			<Pill
				tone="onPhoto"
				icon={Images}
				label={t("photoCount", { number: index + 1, total: urls.length })}
				style={styles.count}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	single: { height: HERO_HEIGHT },
	count: { position: "absolute", right: sizes.gutter, bottom: space.m },
});

export default PhotoHero;
