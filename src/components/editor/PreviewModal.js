import { StyleSheet } from "react-native";
import { sizes } from "../../utils/styles/theme";
import Photo from "../global/Photo";
import SheetModal from "../global/SheetModal";

const PHOTO_WIDTH = 390;

/** A visitor's page, as a sheet over the previewed menu. */
const PreviewModal = ({ photoUrl, children, ...props }) => (
	<SheetModal {...props}>
		<Photo url={photoUrl} width={PHOTO_WIDTH} style={styles.photo} />
		{children}
	</SheetModal>
);

const styles = StyleSheet.create({
	photo: { height: 200, borderRadius: sizes.radius },
});

export default PreviewModal;
