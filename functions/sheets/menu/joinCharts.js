import { keyOf } from "../files/cells.js";
import { saidTogether } from "./rowAllergens.js";

const keysOf = ({ fields }) => ({
	names: [fields.originalName, fields.name].filter(Boolean).map(keyOf),
	section: keyOf(fields.section),
});

const isAbout = (chart, dish) =>
	dish.names.includes(chart.names[0]) &&
	(!chart.section || !dish.section || chart.section === dish.section);

const joined = ({ row, charts }) => {
	if (charts.length === 0 || row.problems.length > 0) return row;
	const all = [...charts, row];
	return {
		...row,
		...saidTogether(all.map(({ said }) => said)),
		fields: Object.assign({}, ...all.map(({ fields }) => fields)),
	};
};

/**
 * Joins each row of a chart without prices to the file's priced row of the same name. One that has
 * none stays a row of its own, since it may mean a stored dish.
 */
export const joinCharts = (rows) => {
	const dishes = rows
		.filter(({ isFromChart }) => !isFromChart)
		.map((row) => ({ ...keysOf(row), row, charts: [] }));
	const apart = [];
	for (const row of rows.filter(({ isFromChart }) => isFromChart)) {
		const keys = keysOf(row);
		const [dish, another] = dishes.filter((each) => isAbout(keys, each));
		const twin = dish?.charts.find(({ at }) => at.sheet === row.at.sheet);
		const refuse = (problem) => apart.push({ ...row, problems: [problem] });
		if (!dish || row.problems.length > 0) apart.push(row);
		else if (another) refuse({ reason: "dish-ambiguous" });
		else if (twin) refuse({ reason: "dish-repeated", otherRow: twin.at.row });
		else dish.charts.push(row);
	}
	return [...dishes.map(joined), ...apart];
};
