import CalendarX from "lucide-react-native/icons/calendar-x";
import Eraser from "lucide-react-native/icons/eraser";
import HeartOff from "lucide-react-native/icons/heart-off";
import Smartphone from "lucide-react-native/icons/smartphone";
import Store from "lucide-react-native/icons/store";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";
import { canMove } from "../../../functions/domain/bookingStatus.js";
import AuthForm from "../../components/auth/AuthForm";
import Notice from "../../components/global/Notice";
import FactRow from "../../components/visitor/FactRow";
import { useConfirm, useSession, useToast } from "../../context/AppContext";
import useForm from "../../hooks/useForm";
import useMyBookings from "../../hooks/useMyBookings";
import useNow from "../../hooks/useNow";

const DeleteAccountScreen = ({ navigation }) => {
	const { t } = useTranslation("account");
	const { roles, deleteAccount } = useSession();
	const confirm = useConfirm();
	const toast = useToast();
	const now = useNow();
	const { data: bookings = [] } = useMyBookings();
	const count = bookings.filter((booking) => canMove(booking, "deletion", "cancelled", now)).length;

	const form = useForm({
		initialValues: {},
		onSubmit: async () => {
			await deleteAccount();
			toast(t("deletion.done"));
			if (navigation.isFocused()) navigation.goBack();
		},
	});

	const ask = async () => {
		const agreed = await confirm({
			title: t("deletion.question"),
			message: t("deletion.intro"),
			action: t("deletion.confirm"),
			dismiss: t("deletion.keep"),
			destructive: true,
		});
		if (agreed) form.submitForm();
	};

	return (
		<AuthForm
			form={form}
			title={t("deletion.title")}
			icon={UserRoundX}
			intro={t("deletion.intro")}
			submit={{ label: t("deletion.submit"), variant: "danger", onPress: ask }}
		>
			<FactRow icon={HeartOff} text={t("deletion.profile")} />
			<FactRow icon={CalendarX} text={t("deletion.bookings")} />
			<FactRow icon={Eraser} text={t("deletion.history")} />
			{roles.includes("manager") && <FactRow icon={Store} text={t("deletion.restaurants")} />}
			<FactRow icon={Smartphone} text={t("deletion.phone")} />
			{count > 0 && <Notice tone="warning" title={t("deletion.upcoming", { count })} />}
		</AuthForm>
	);
};

export default DeleteAccountScreen;
