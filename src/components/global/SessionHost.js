import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import Spinner from "react-native-loading-spinner-overlay";
import { isLive } from "../../../functions/domain/bookingStatus.js";
import { usePush, useSession } from "../../context/AppContext";
import useMyBookings from "../../hooks/useMyBookings";
import useLingering from "../../hooks/useLingering";
import { colors, space } from "../../utils/styles/theme";
import AppText from "./AppText";
import Card from "./Card";

// On iOS, a modal that is closed while it is still opening stays for good.
const OPENING_MS = 400;

/**
 * The app's one spinner overlay. It also asks for the notification permission, the first time that
 * there is something to be told about: a live booking, or a restaurant to manage.
 */
const SessionHost = () => {
	const { t } = useTranslation("account");
	const { roles, profile, ...session } = useSession();
	const busy = useLingering(session.busy, OPENING_MS);
	const askOnce = usePush((push) => push.askOnce);
	const hasBooking = useMyBookings().data?.some(isLive);
	const awaitsNews = !busy && profile?.notifications && (hasBooking || roles.includes("manager"));
	useEffect(() => {
		if (awaitsNews) askOnce();
	}, [awaitsNews, askOnce]);

	return (
		<Spinner visible={Boolean(busy)} overlayColor={colors.scrim} spinnerKey="session">
			<Card role="status" aria-live="polite" style={styles.card}>
				<ActivityIndicator size="large" color={colors.primary} />
				<AppText variant="strong" center>
					{busy && t(`busy.${busy}`)}
				</AppText>
			</Card>
		</Spinner>
	);
};

const styles = StyleSheet.create({
	card: { margin: "auto", minWidth: 180, maxWidth: "80%", padding: space.xl },
});

export default SessionHost;
