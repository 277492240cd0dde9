import { useMutation } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Eye from "lucide-react-native/icons/eye";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { gapsOf, isShown } from "../../../functions/domain/completeness.js";
import BookingReadiness from "../../components/editor/BookingReadiness";
import FailingDishCard from "../../components/editor/FailingDishCard";
import MenuChecks from "../../components/editor/MenuChecks";
import PublishRefusal from "../../components/editor/PublishRefusal";
import RestaurantSummary from "../../components/editor/RestaurantSummary";
import StandingBookingsModal from "../../components/editor/StandingBookingsModal";
import AppButton from "../../components/global/AppButton";
import CardList from "../../components/global/CardList";
import Notice from "../../components/global/Notice";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import Section from "../../components/global/Section";
import WaitingScreen from "../../components/global/WaitingScreen";
import { useConfirm, useOnline, useServices, useToast } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import { useStaffMenu } from "../../hooks/useStaffData";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";

const PublishChecklistScreen = ({ navigation, route }) => {
	const { restaurantId } = route.params;
	const { t } = useTranslation("editorial");
	const { editorial } = useServices();
	const [online, toast, confirm] = [useOnline(), useToast(), useConfirm()];
	const source = useStaffMenu(restaurantId);
	const list = useRef(null);
	const menu = source.data;

	// Either outcome is shown at the top of the list.
	const publish = useMutation({
		mutationFn: () => editorial.publishRestaurant({ restaurantId }),
		onSettled: () => list.current?.scrollToOffset({ offset: 0 }),
	});
	const unpublish = useAction(() => editorial.unpublishRestaurant({ restaurantId }), {
		onSuccess: ({ bookings }) => {
			publish.reset();
			if (bookings.length === 0) toast(t("unpublish.done"));
		},
	});
	const askToUnpublish = async () => {
		const agreed = await confirm({
			title: t("unpublish.question", { name: menu.restaurant.name }),
			message: t("unpublish.message"),
			action: t("unpublish.action"),
			destructive: true,
		});
		if (agreed) unpublish.mutate();
	};

	if (!menu) return <WaitingScreen title={t("publish.title")} source={source} />;

	const isLive = menu.restaurant.status === "published";
	const failing = menu.dishes.filter((dish) => gapsOf(dish).length > 0);
	const hidden = failing.filter((dish) => !isShown(dish)).length;
	const standing = unpublish.data?.bookings ?? [];
	const action = isLive
		? { variant: "danger", label: t("unpublish.action"), onPress: askToUnpublish }
		: { label: t("publish.action"), onPress: () => publish.mutate() };

	return (
		<Screen
			scroll={false}
			header={
				<ScreenHeader title={t("publish.title")} subtitle={t("title")}>
					<RestaurantSummary restaurant={menu.restaurant} />
				</ScreenHeader>
			}
			footer={
				<View style={layout.row}>
					<AppButton
						variant="tonal"
						icon={Eye}
						label={t("preview.title")}
						onPress={() => navigation.navigate("Preview", { restaurantId })}
						style={styles.button}
					/>
					<AppButton
						busy={publish.isPending || unpublish.isPending}
						disabled={!online}
						style={styles.button}
						{...action}
					/>
				</View>
			}
		>
			<CardList
				ref={list}
				data={failing}
				renderItem={({ item }) => <FailingDishCard menu={menu} dish={item} />}
				ListHeaderComponentStyle={styles.top}
				ListHeaderComponent={
					<>
						{isLive && (
							<Notice
								icon={CircleCheck}
								title={t("publish.live")}
								message={hidden > 0 && t("publish.hidden", { count: hidden })}
							/>
						)}
						{!isLive && publish.error && <PublishRefusal menu={menu} refusal={publish.error} />}
						<MenuChecks menu={menu} />
						{failing.length > 0 && (
							<Section title={t("publish.toFix", { count: failing.length })} />
						)}
					</>
				}
				ListFooterComponentStyle={styles.bottom}
				ListFooterComponent={<BookingReadiness restaurant={menu.restaurant} />}
			/>
			{standing.length > 0 && (
				<StandingBookingsModal
					title={t("unpublish.standing", { count: standing.length })}
					message={t("unpublish.standingHint")}
					bookings={standing}
					onClose={unpublish.reset}
				/>
			)}
		</Screen>
	);
};

const styles = StyleSheet.create({
	top: { gap: space.l, paddingBottom: space.s },
	bottom: { paddingTop: space.m },
	button: { flexGrow: 1, flexShrink: 1, minWidth: "40%" },
});

export default PublishChecklistScreen;
