import BookOpen from "lucide-react-native/icons/book-open";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { TARGET_LANGUAGES } from "../../../functions/domain/codes.js";
import LanguageProgress from "../../components/editor/LanguageProgress";
import ReviewSwitch from "../../components/editor/ReviewSwitch";
import TranslationList from "../../components/editor/TranslationList";
import EmptyState from "../../components/global/EmptyState";
import IconButton from "../../components/global/IconButton";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import WaitingScreen from "../../components/global/WaitingScreen";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import { useStaffMenu } from "../../hooks/useStaffData";
import useTranslationDrafts from "../../hooks/useTranslationDrafts";
import { dotted } from "../../utils/formats";
import { finishedTasks, isOpen, tasksOf } from "../../utils/translationQueue";

const progressOf = (menu, language) => {
	const tasks = tasksOf(menu, language);
	return { language, tasks, total: tasks.length, done: tasks.length - tasks.filter(isOpen).length };
};

/** Opens on `language`, or on the first with work left. The item with `itemId` comes first. */
const TranslationQueueScreen = ({ navigation, route }) => {
	const { restaurantId, itemId, language: asked } = route.params;
	const { t } = useTranslation("editorial");
	const source = useStaffMenu(restaurantId);
	const { drafts, hasDraft, isQueued } = useTranslationDrafts();
	const [reviewed, setReviewed] = useState(null);

	const menu = source.data;
	const languages = useMemo(
		() => (menu ? TARGET_LANGUAGES.map((each) => progressOf(menu, each)) : []),
		[menu],
	);
	useDiscardGuard(languages.some(({ tasks }) => tasks.some(hasDraft)));

	const unfinished = languages.find(({ tasks }) => tasks.some(isQueued));
	const { language, tasks } =
		languages.find((each) => each.language === asked) ?? unfinished ?? languages[0] ?? {};
	const choose = (chosen) => navigation.setParams({ language: chosen });
	// Finishing a language must not move the translator on to another unasked.
	useEffect(() => {
		if (language && language !== asked) navigation.setParams({ language });
	}, [language, asked, navigation]);

	if (!menu) return <WaitingScreen title={t("queue.title")} source={source} />;

	const open = (screen, params) => navigation.navigate(screen, { restaurantId, ...params });
	const isAsked = ({ item }) => item.id === itemId;
	return (
		<Screen
			scroll={false}
			header={
				<ScreenHeader
					title={t("queue.title")}
					subtitle={dotted(menu.restaurant.name, t("dishes", { count: menu.dishes.length }))}
					action={
						<IconButton
							icon={FileSpreadsheet}
							label={t("tiles.files")}
							onPress={() => open("TranslationFiles", { language })}
						/>
					}
				/>
			}
		>
			{tasks.length === 0 ? (
				<EmptyState
					icon={BookOpen}
					title={t("queue.nothing")}
					message={t("queue.nothingHint")}
					action={{ label: t("queue.openMenu"), onPress: () => open("MenuEditor") }}
				/>
			) : (
				<TranslationList
					menu={menu}
					language={language}
					reviewed={reviewed}
					tasks={
						reviewed === null
							? tasks.filter(isQueued).sort((a, b) => isAsked(b) - isAsked(a))
							: finishedTasks(tasks, reviewed)
					}
					drafts={drafts}
					header={
						<>
							<LanguageProgress languages={languages} value={language} onChange={choose} />
							<ReviewSwitch text={reviewed} onChange={setReviewed} />
						</>
					}
					whenDone={
						unfinished && {
							variant: "tonal",
							label: t("queue.nextLanguage", { language: t(`languages.${unfinished.language}`) }),
							onPress: () => choose(unfinished.language),
						}
					}
				/>
			)}
		</Screen>
	);
};

export default TranslationQueueScreen;
