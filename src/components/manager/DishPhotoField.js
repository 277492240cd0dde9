import { useField } from "formik";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Icon from "../global/Icon";
import IconButton from "../global/IconButton";
import Photo from "../global/Photo";
import PhotoButtons from "./PhotoButtons";

const DishPhotoField = ({ picker }) => {
	const { t } = useTranslation("menuEditor");
	const { width } = useWindowDimensions();
	const [{ value: url }, , { setValue }] = useField("photoUrl");
	return (
		<View style={layout.stack}>
			{url ? (
				<View>
					<Photo url={url} width={width} label={t("photo.ofDish")} style={styles.frame} />
					<IconButton
						icon={Trash}
						label={t("photo.remove")}
						ground={colors.card}
						style={[styles.remove, layout.floating]}
						onPress={() => setValue("")}
					/>
				</View>
			) : (
				<View style={[styles.frame, styles.blank]}>
					<Icon of={ImagePlus} size={28} color={colors.muted} />
					<AppText variant="small" center>
						{t("photo.none")}
					</AppText>
				</View>
			)}
			<PhotoButtons picker={picker} />
		</View>
	);
};

const styles = StyleSheet.create({
	// One height with and without a photo, so that a finishing upload moves no field under a thumb.
	frame: { height: 160, borderRadius: sizes.radius },
	blank: {
		alignItems: "center",
		justifyContent: "center",
		gap: space.s,
		padding: space.l,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colors.outline,
		backgroundColor: colors.ground,
	},
	remove: { position: "absolute", top: space.s, right: space.s },
});

export default DishPhotoField;
