import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "../../../functions/domain/limits.js";
import { colors, space } from "../../utils/styles/theme";
import Card from "../global/Card";
import IconButton from "../global/IconButton";
import Photo from "../global/Photo";
import Pill from "../global/Pill";
import Section from "../global/Section";
import PhotoButtons from "./PhotoButtons";

/** A restaurant's photos in order. `picker`, a `usePhotoPicker`, adds to them. */
const RestaurantPhotos = ({ urls, picker, onChange }) => {
	const { t } = useTranslation("manage");

	const cardOf = (url, index) => {
		const number = index + 1;
		const others = urls.filter((other) => other !== url);
		const moveTo = (place) => onChange([...others.slice(0, place), url, ...others.slice(place)]);
		return (
			<View key={url} style={styles.cell}>
				<Card flush>
					<Photo url={url} label={t("photos.photo", { number })} style={styles.photo} />
					{index === 0 && <Pill tone="onPhoto" label={t("photos.cover")} style={styles.cover} />}
					<View style={styles.controls}>
						<IconButton
							icon={ArrowLeft}
							label={t("photos.earlier", { number })}
							disabled={index === 0}
							onPress={() => moveTo(index - 1)}
						/>
						<IconButton
							icon={Trash}
							color={colors.accentText}
							label={t("photos.remove", { number })}
							onPress={() => onChange(others)}
						/>
						<IconButton
							icon={ArrowRight}
							label={t("photos.later", { number })}
							disabled={index === others.length}
							onPress={() => moveTo(index + 1)}
						/>
					</View>
				</Card>
			</View>
		);
	};

	return (
		<Section title={t("profile.photoUrls")} hint={t("photos.hint")}>
			{urls.length > 0 && <View style={styles.grid}>{urls.map(cardOf)}</View>}
			<PhotoButtons
				picker={picker}
				sources={["gallery"]}
				disabled={urls.length >= LIMITS.restaurantPhotos}
			/>
		</Section>
	);
};

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
	cell: { width: "50%", padding: space.xs },
	photo: { aspectRatio: 3 / 2 },
	cover: { position: "absolute", top: space.s, left: space.s },
	controls: { flexDirection: "row", justifyContent: "space-between" },
});

export default RestaurantPhotos;
