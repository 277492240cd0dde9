import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";

const BackButton = (props) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<IconButton icon={ArrowLeft} label={t("back")} onPress={() => navigation.goBack()} {...props} />
	);
};

export default BackButton;
