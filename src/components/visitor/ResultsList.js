import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../functions/domain/limits.js";
import { useOnline } from "../../context/AppContext";
import useTables from "../../hooks/useTables";
import layout from "../../utils/styles/layout";
import CardList from "../global/CardList";
import Notice from "../global/Notice";
import FreeTimes from "./FreeTimes";
import RestaurantCard from "./RestaurantCard";

const PAGE = LIMITS.tablesPage;

/** Results as cards, a page at a time, each with its free times where a `table` is wished for. */
const ResultsList = ({ results, table, header, footer }) => {
	const { t } = useTranslation("guide");
	const online = useOnline();
	const [count, setCount] = useState(PAGE);
	const shown = results.slice(0, count);
	const { tables, failed } = useTables(
		shown.map(({ card }) => card.id),
		table,
	);

	const timesOf = ({ id }) =>
		table &&
		online &&
		(tables[id] || failed.length === 0) && (
			<FreeTimes restaurantId={id} table={table} offer={tables[id]} />
		);

	return (
		<>
			{failed.length > 0 && (
				<Notice
					tone="alert"
					message={t("tables.failed")}
					action={{ label: t("retry"), onPress: () => failed.forEach((page) => page.refetch()) }}
					style={layout.strip}
				/>
			)}
			<CardList
				data={shown}
				keyExtractor={({ card }) => card.id}
				renderItem={({ item }) => (
					<RestaurantCard card={item.card} metres={item.metres} footer={timesOf(item.card)} />
				)}
				onEndReached={() => setCount(shown.length + PAGE)}
				onEndReachedThreshold={1}
				ListHeaderComponent={header}
				ListFooterComponent={footer}
			/>
		</>
	);
};

export default ResultsList;
