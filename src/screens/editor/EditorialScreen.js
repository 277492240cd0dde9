import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Store from "lucide-react-native/icons/store";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TARGET_LANGUAGES } from "../../../functions/domain/codes.js";
import EditorialRestaurantCard from "../../components/editor/EditorialRestaurantCard";
import LanguageChips from "../../components/editor/LanguageChips";
import CardList from "../../components/global/CardList";
import EmptyState from "../../components/global/EmptyState";
import IconButton from "../../components/global/IconButton";
import Loadable from "../../components/global/Loadable";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import SearchField from "../../components/global/SearchField";
import Skeleton from "../../components/global/Skeleton";
import TabStrip from "../../components/global/TabStrip";
import { useRestaurantPages, useRestaurantSearch } from "../../hooks/useEditorialRestaurants";
import { space, tones } from "../../utils/styles/theme";

const STATUSES = ["draft", "published", "unpublished"];
const TABS = ["all", "translate", ...STATUSES];

const EditorialScreen = ({ navigation }) => {
	const { t } = useTranslation("editorial");
	const [typed, setTyped] = useState("");
	const [tab, setTab] = useState("all");
	const [target, setTarget] = useState(TARGET_LANGUAGES[0]);

	const text = typed.trim();
	const status = STATUSES.find((each) => each === tab);
	const language = tab === "translate" ? target : undefined;
	const pages = useRestaurantPages({ status, language }, !text);
	const found = useRestaurantSearch(text);
	const source = text ? found : pages;

	const create = { label: t("create.title"), onPress: () => navigation.navigate("NewRestaurant") };
	const emptyState = () => {
		if (text) return { icon: SearchX, title: t("nothingFound", { text }), action: create };
		if (status) return { icon: Store, title: t(`home.none.${status}`) };
		if (language)
			return {
				icon: CircleCheck,
				title: t("queue.allDone", { language: t(`languages.${language}`) }),
				message: t("queue.allDoneHint"),
			};
		return { icon: Store, title: t("home.none.all"), message: t("home.noneHint"), action: create };
	};

	return (
		<Screen
			scroll={false}
			header={
				<ScreenHeader
					title={t("title")}
					subtitle={t("home.subtitle")}
					action={<IconButton icon={Plus} {...tones.solid} {...create} />}
					tabs={
						!text && (
							<TabStrip
								tabs={TABS.map((value) => ({ value, label: t(`home.tabs.${value}`) }))}
								value={tab}
								onChange={setTab}
							/>
						)
					}
				>
					<SearchField label={t("home.search")} value={typed} onChangeText={setTyped} />
				</ScreenHeader>
			}
		>
			{!text && language && (
				<LanguageChips
					languages={TARGET_LANGUAGES}
					value={language}
					onChange={setTarget}
					style={styles.languages}
				/>
			)}
			<Loadable source={source} skeleton={<Skeleton padded count={6} />}>
				{(restaurants) => (
					<CardList
						key={Boolean(text)}
						data={restaurants}
						renderItem={({ item }) => (
							<EditorialRestaurantCard restaurant={item} language={text ? undefined : language} />
						)}
						onEndReached={source.loadMore}
						onEndReachedThreshold={0.5}
						ListEmptyComponent={<EmptyState {...emptyState()} />}
						ListFooterComponent={
							source.awaitsMore && (
								<Loadable
									source={{ ...source, data: undefined }}
									skeleton={<Skeleton count={1} />}
								/>
							)
						}
					/>
				)}
			</Loadable>
		</Screen>
	);
};

const styles = StyleSheet.create({
	languages: { marginTop: space.m, marginBottom: space.xs },
});

export default EditorialScreen;
