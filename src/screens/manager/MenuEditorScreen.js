import { useTranslation } from "react-i18next";
import WaitingScreen from "../../components/global/WaitingScreen";
import MenuEditor from "../../components/manager/MenuEditor";
import { useStaffMenu } from "../../hooks/useStaffData";

const MenuEditorScreen = ({ route }) => {
	const { t } = useTranslation("menuEditor");
	const source = useStaffMenu(route.params.restaurantId);
	if (!source.data)
		return <WaitingScreen source={source} title={t("title")} skeleton="photoRows" />;
	return <MenuEditor stored={source.data} savedAt={source.savedAt} />;
};

export default MenuEditorScreen;
