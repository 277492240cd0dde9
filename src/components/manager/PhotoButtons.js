import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOnline, useServices } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import useErrorText from "../../hooks/useErrorText";
import layout from "../../utils/styles/layout";
import AppButton from "../global/AppButton";
import Notice from "../global/Notice";

const ICONS = { gallery: Images, camera: Camera };

/** The controls of a `usePhotoPicker`: gallery and camera, progress, and the way out of a failure. */
const PhotoButtons = ({
	picker: { busy, error, unsent, choose, send },
	sources = Object.keys(ICONS),
	disabled,
}) => {
	const { t } = useTranslation("menuEditor");
	const errorText = useErrorText();
	const online = useOnline();
	const { device } = useServices();
	const settings = useAction(device.openSettings);

	if (busy) return <AppButton variant="tonal" compact busy label={t("photo.uploading")} />;

	const remedy =
		error?.reason === "camera-denied"
			? { label: t("photo.settings"), onPress: () => settings.mutate() }
			: unsent && { label: error ? t("retry") : t("photo.use"), onPress: send };
	return (
		<View style={layout.stack}>
			<View style={layout.wrap}>
				{sources.map((source) => (
					<AppButton
						key={source}
						variant="tonal"
						compact
						icon={ICONS[source]}
						label={t(`photo.${source}`)}
						disabled={disabled || !online}
						onPress={() => choose(source)}
						style={styles.button}
					/>
				))}
			</View>
			{error && (
				<Notice tone="alert" title={t("photo.failed")} message={errorText(error)} action={remedy} />
			)}
			{!error && unsent && <Notice message={t("photo.recovered")} action={remedy} />}
		</View>
	);
};

const styles = StyleSheet.create({
	button: { flexGrow: 1, minWidth: "46%" },
});

export default PhotoButtons;
