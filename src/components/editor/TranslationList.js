import CircleCheck from "lucide-react-native/icons/circle-check";
import SearchX from "lucide-react-native/icons/search-x";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { findById } from "../../../functions/domain/menu.js";
import { useToast } from "../../context/AppContext";
import useKeptInView from "../../hooks/useKeptInView";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import EmptyState from "../global/EmptyState";
import Loadable from "../global/Loadable";
import TranslationCard from "./TranslationCard";
import TranslationSkeleton from "./TranslationSkeleton";
import UncheckedMenuNotice from "./UncheckedMenuNotice";

/**
 * The page of a `queue`: the tasks left, or the finished ones that the text `reviewed` finds, under
 * a `header` that scrolls away to leave room for typing.
 */
const TranslationList = ({ queue, reviewed, header, whenDone }) => {
	const { language, listed, drafts } = queue;
	const { tasks, awaited, loadMore } = queue.page;
	const { data: menu, failedCheck } = queue.source;
	const { t } = useTranslation("editorial");
	const list = useRef(null);
	const { handlers } = useKeptInView(list);
	const [nextKey, setNextKey] = useState(null);

	const shown = useRef(tasks);
	useEffect(() => void (shown.current = tasks));
	const goOn = useCallback((saved) => {
		const keys = shown.current.map(({ key }) => key);
		if (keys.length > 1 && keys.includes(saved.key))
			setNextKey(keys[keys.indexOf(saved.key) + 1] ?? keys[0]);
	}, []);
	// The list's own measurements still count the card that has just left it.
	const bringToTop = useCallback((card) => {
		card?.measureLayout(list.current.getNativeScrollRef().getInnerViewRef(), (_left, top) =>
			list.current?.scrollToOffset({ offset: top, animated: false }),
		);
	}, []);

	const correcting = reviewed !== null;
	const toast = useToast();
	const saySaved = useCallback(() => toast(t("saved")), [toast, t]);

	const counts = ["stale", "missing"].map((status) => {
		const count = listed.filter((task) => task.status === status).length;
		return count > 0 && t(`queue.${status}`, { number: count });
	});
	const name = t(`languages.${language}`);
	const empty = correcting
		? {
				icon: SearchX,
				title: reviewed ? t("nothingFound", { text: reviewed }) : t("queue.noneFinished"),
			}
		: {
				icon: CircleCheck,
				title: t("queue.allDone", { language: name }),
				message: t("queue.allDoneHint"),
				action: whenDone,
			};

	return (
		<FlatList
			ref={list}
			data={tasks}
			renderItem={({ item: task }) => (
				<View
					ref={task.key === nextKey ? bringToTop : undefined}
					collapsable={false}
					style={[layout.gutter, styles.spaced]}
				>
					<TranslationCard
						restaurantId={menu.restaurant.id}
						task={task}
						sectionTitle={findById(menu.sections, task.item.sectionId)?.title.es}
						drafts={drafts}
						isRestored={queue.isRestored(task)}
						isNext={task.key === nextKey}
						correcting={correcting}
						onSaved={correcting ? saySaved : goOn}
					/>
				</View>
			)}
			initialNumToRender={4}
			windowSize={5}
			onEndReached={loadMore}
			onEndReachedThreshold={1}
			removeClippedSubviews={false}
			keyboardShouldPersistTaps="handled"
			{...handlers}
			onFocus={(event) => {
				handlers.onFocus(event);
				// A card that scrolls back into view must not take the cursor a second time.
				setNextKey(null);
			}}
			contentContainerStyle={styles.content}
			ListHeaderComponent={
				<>
					{header}
					{failedCheck && (
						<View style={[layout.gutter, styles.spaced]}>
							<UncheckedMenuNotice check={failedCheck} />
						</View>
					)}
					{!correcting && listed.length > 0 && (
						<View style={[layout.tightWrap, layout.gutter, styles.spaced, styles.summary]}>
							<AppText role="heading" variant="eyebrow" aria-live="polite">
								{dotted(name, t("queue.toDo", { number: listed.length }))}
							</AppText>
							<AppText variant="small">{dotted(...counts)}</AppText>
						</View>
					)}
				</>
			}
			ListEmptyComponent={awaited ? null : <EmptyState {...empty} />}
			ListFooterComponentStyle={[layout.gutter, styles.spaced]}
			ListFooterComponent={
				awaited && <Loadable source={awaited} skeleton={<TranslationSkeleton count={1} />} />
			}
		/>
	);
};

const styles = StyleSheet.create({
	content: { flexGrow: 1, paddingBottom: space.xl },
	spaced: { paddingTop: space.m },
	summary: { justifyContent: "space-between" },
});

export default TranslationList;
