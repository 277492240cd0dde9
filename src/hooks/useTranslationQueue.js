import { useEffect, useMemo, useState } from "react";
import { TARGET_LANGUAGES } from "../../functions/domain/codes.js";
import { finishedTasks, isOpen, tasksOf } from "../utils/translationQueue";
import useDishesById from "./useDishesById";
import useMendMenu from "./useMendMenu";
import useMenuOutline from "./useMenuOutline";
import { useStaffPart } from "./useStaffData";
import useTranslationDrafts from "./useTranslationDrafts";

const PAGE_SIZE = 10;

const progressOf = (menu, language) => {
	const tasks = tasksOf(menu, language);
	return {
		language,
		tasks,
		total: tasks.length,
		done: tasks.filter((task) => !isOpen(task)).length,
	};
};

/**
 * A restaurant's queue in the language `asked`, or else in one with work left. `listed` are its open
 * tasks or, where `reviewed` is a text, the finished ones that hold it. Only the dishes of `page`,
 * the part of them that has been scrolled to, are read; a search has to read them all.
 */
const useTranslationQueue = ({ restaurantId, itemId, language: asked }, reviewed) => {
	const source = useMenuOutline(restaurantId);
	const { drafts, hasDraft, isRestored, isQueued } = useTranslationDrafts(restaurantId);
	const [hasSearched, setHasSearched] = useState(false);
	if (reviewed && !hasSearched) setHasSearched(true);
	const all = useStaffPart("dishes", hasSearched && restaurantId);
	const some = useDishesById();
	const read = useMemo(
		() => new Map([...some.data, ...(all.data ?? []).map((dish) => [dish.id, dish])]),
		[some.data, all.data],
	);

	const menu = drafts && source.data;
	const languages = useMemo(() => {
		if (!menu) return [];
		const dishes = menu.dishes.map((dish) => (read.has(dish.id) ? read.get(dish.id) : dish));
		const known = { ...menu, dishes: dishes.filter(Boolean) };
		return TARGET_LANGUAGES.map((language) => progressOf(known, language));
	}, [menu, read]);

	const [drafted, unfinished] = [hasDraft, isQueued].map((holds) =>
		languages.find(({ tasks }) => tasks.some(holds)),
	);
	const { language, tasks = [] } =
		languages.find((each) => each.language === asked) ??
		drafted ??
		unfinished ??
		languages[0] ??
		{};

	const rankOf = (task) => 2 * (task.item.id === itemId) + isRestored(task);
	const awaitsAll = Boolean(reviewed) && !all.data;
	const listed =
		reviewed === null
			? tasks.filter(isQueued).sort((a, b) => rankOf(b) - rankOf(a))
			: finishedTasks(awaitsAll ? [] : tasks, reviewed);

	const [sizes, setSizes] = useState({});
	const view = JSON.stringify([language, reviewed]);
	const size = sizes[view] ?? PAGE_SIZE;
	// A card that holds typed text must not be pushed off the page by new work above it.
	const wanted = listed.filter((task, index) => index < size || hasDraft(task));
	const unread = wanted.filter(({ kind, item }) => kind === "dish" && !read.has(item.id));
	useEffect(() => some.follow(unread.map(({ item }) => item.id)));

	// The outline misses a dish that was changed in the database directly, until the next edit. A
	// language whose work ran out on the screen has just had one.
	const [hadWork, setHadWork] = useState({});
	if (!hadWork[language] && tasks.some(isOpen)) setHadWork({ ...hadWork, [language]: true });
	const seemsDone = Boolean(menu) && reviewed === null && listed.length === 0 && !hadWork[language];
	const mending = useMendMenu(restaurantId, seemsDone);

	const awaited =
		(awaitsAll && all) || (unread.length > 0 && some) || (seemsDone && !mending.data && mending);
	const canGrow = !awaited && wanted.length < listed.length;
	return {
		source: { ...source, data: menu },
		languages: languages.map((each) => ({ ...each, hasDrafts: each.tasks.some(hasDraft) })),
		language,
		nextLanguage: unfinished?.language,
		drafts,
		isRestored,
		listed,
		page: {
			tasks: wanted.filter((task) => !unread.includes(task)),
			awaited: awaited && { error: awaited.error, retry: awaited.retry },
			loadMore: () => canGrow && setSizes({ ...sizes, [view]: size + PAGE_SIZE }),
		},
	};
};

export default useTranslationQueue;
