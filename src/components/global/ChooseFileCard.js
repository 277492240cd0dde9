import FileUp from "lucide-react-native/icons/file-up";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../context/AppContext";
import AppButton from "./AppButton";
import Card from "./Card";
import Section from "./Section";

/** Starts the `upload` of a `useFileImport`. */
const ChooseFileCard = ({ upload, title, hint }) => {
	const { t } = useTranslation("sheets");
	const online = useOnline();
	return (
		<Card>
			<Section title={title} hint={hint} icon={FileUp} />
			<AppButton
				label={t("choose")}
				busy={upload.isPicking}
				disabled={!online}
				onPress={upload.pick}
			/>
		</Card>
	);
};

export default ChooseFileCard;
