import BookOpen from "lucide-react-native/icons/book-open";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import LanguageProgress from "../../components/editor/LanguageProgress";
import ReviewSwitch from "../../components/editor/ReviewSwitch";
import TranslationList from "../../components/editor/TranslationList";
import TranslationSkeleton from "../../components/editor/TranslationSkeleton";
import EmptyState from "../../components/global/EmptyState";
import IconButton from "../../components/global/IconButton";
import Pinned from "../../components/global/Pinned";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import WaitingScreen from "../../components/global/WaitingScreen";
import useTranslationQueue from "../../hooks/useTranslationQueue";

/** Opens on `language`, or on the first with work left. The item with `itemId` comes first. */
const TranslationQueueScreen = ({ navigation, route }) => {
	const { restaurantId, language: asked } = route.params;
	const { t } = useTranslation("editorial");
	const [reviewed, setReviewed] = useState(null);
	const queue = useTranslationQueue(route.params, reviewed);
	const { source, languages, language, nextLanguage } = queue;

	const choose = (chosen) => navigation.setParams({ language: chosen });
	// Finishing a language must not move the translator on to another unasked.
	useEffect(() => {
		if (language && language !== asked) navigation.setParams({ language });
	}, [language, asked, navigation]);

	const menu = source.data;
	if (!menu)
		return (
			<WaitingScreen title={t("queue.title")} source={source} skeleton={<TranslationSkeleton />} />
		);

	const open = (screen, params) => navigation.navigate(screen, { restaurantId, ...params });
	return (
		<Screen
			scroll={false}
			header={
				<ScreenHeader
					title={t("queue.title")}
					subtitle={menu.restaurant.name}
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
			{languages.every(({ total }) => total === 0) ? (
				<EmptyState
					icon={BookOpen}
					title={t("queue.nothing")}
					message={t("queue.nothingHint")}
					action={{ label: t("queue.openMenu"), onPress: () => open("MenuEditor") }}
				/>
			) : (
				<TranslationList
					queue={queue}
					reviewed={reviewed}
					header={
						<>
							<Pinned>
								<LanguageProgress languages={languages} value={language} onChange={choose} />
							</Pinned>
							<ReviewSwitch text={reviewed} onChange={setReviewed} />
						</>
					}
					whenDone={
						nextLanguage && {
							variant: "tonal",
							label: t("queue.nextLanguage", { language: t(`languages.${nextLanguage}`) }),
							onPress: () => choose(nextLanguage),
						}
					}
				/>
			)}
		</Screen>
	);
};

export default TranslationQueueScreen;
