import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAllergens, useOnline } from "../../context/AppContext";
import useErrorText from "../../hooks/useErrorText";
import useRetryAction from "../../hooks/useRetryAction";
import { paramsOf } from "../../utils/resultsParams";
import Notice from "../global/Notice";
import Section from "../global/Section";
import FoundDishCard from "./FoundDishCard";
import HiddenDishesNotice from "./HiddenDishesNotice";

const SHOWN = 3;

/** The first dishes of a `useDishSearch`. It takes no room until it has something to say. */
const FoundDishes = ({ search, filters }) => {
	const { key, query, error, dishes = [], hiddenCount = 0 } = search;
	const { t } = useTranslation("guide");
	const errorText = useErrorText();
	const navigation = useNavigation();
	const online = useOnline();
	const retryAction = useRetryAction();
	const chosen = useAllergens((state) => state.chosen);

	if (!key) return null;
	if (!query.data && !online) return <Notice tone="neutral" message={t("dishSearch.offline")} />;
	if (error)
		return (
			<Notice
				tone="neutral"
				title={t("dishSearch.title")}
				message={errorText(error)}
				action={retryAction(search)}
			/>
		);
	if (dishes.length + hiddenCount === 0 && !query.hasNextPage) return null;

	const hasMore = dishes.length > SHOWN || query.hasNextPage;
	const title = t("dishSearch.title");
	return (
		<Section
			title={title}
			action={
				hasMore && {
					label: t("seeAll"),
					"aria-label": t("seeAllOf", { title }),
					onPress: () => navigation.navigate("DishResults", paramsOf(filters)),
				}
			}
		>
			{dishes.slice(0, SHOWN).map((dish) => (
				<FoundDishCard key={dish.id} dish={dish} />
			))}
			{hiddenCount > 0 && <HiddenDishesNotice count={hiddenCount} allergens={chosen} />}
		</Section>
	);
};

export default FoundDishes;
