import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { canMove } from "../../../functions/domain/bookingStatus.js";
import { useConfirm, useOnline } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import useDecide from "../../hooks/useDecide";
import useNow from "../../hooks/useNow";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";

/** The moves that a manager can make on a booking now. Those that take a reason go to `onTurnDown`. */
const InboxActions = ({ booking, onTurnDown }) => {
	const { t } = useTranslation("manage");
	const now = useNow();
	const online = useOnline();
	const confirm = useConfirm();
	const decide = useDecide();
	const move = useAction((status) => decide(booking, status));

	const turnDown = (status) => onTurnDown({ booking, status });
	const askNoShow = async (status) => {
		const question = {
			title: t("noShow.title"),
			message: t("noShow.message", { name: booking.guestName }),
			action: t("noShow.action"),
			dismiss: t("noShow.keep"),
			destructive: true,
		};
		if (await confirm(question)) move.mutate(status);
	};

	const moves = [
		{ status: "declined", variant: "outline", start: turnDown },
		{ status: "cancelled", variant: "outline", start: turnDown },
		{ status: "no_show", variant: "outline", start: askNoShow },
		{ status: "confirmed", icon: Check, start: move.mutate },
	].filter(({ status }) => canMove(booking, "manager", status, now));

	if (moves.length === 0) return null;
	return (
		<View style={layout.wrap}>
			{moves.map(({ status, start, ...look }) => (
				<AppButton
					key={status}
					compact
					label={t(`moves.${status}`)}
					busy={move.isPending && move.variables === status}
					disabled={!online || move.isPending}
					onPress={() => start(status)}
					style={styles.button}
					{...look}
				/>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	button: { flexGrow: 1, minWidth: "46%", paddingHorizontal: space.s },
});

export default InboxActions;
