import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../context/AppContext";

/** Asks before the screen is left while it holds input that is not saved. */
const useDiscardGuard = (hasUnsavedInput) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const confirm = useConfirm();
	usePreventRemove(hasUnsavedInput, async ({ data }) => {
		if (!(await confirm(discardQuestion(t)))) return;
		navigation.dispatch(data.action);
	});
};

export const discardQuestion = (t) => ({
	title: t("discard.title"),
	message: t("discard.message"),
	action: t("discard.action"),
	dismiss: t("discard.keep"),
	destructive: true,
});

export default useDiscardGuard;
