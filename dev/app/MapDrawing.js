import Svg, { Defs, Pattern, Polygon, Polyline, Rect, Text } from "react-native-svg";
import { NEIGHBOURHOODS } from "../../src/utils/neighbourhoods";
import { colors } from "../../src/utils/styles/theme";

// Sketched as [lat, lng]. Only the pins and the neighbourhood names are at measured positions.
const SEA = [
	[41.2, 2.05],
	[41.3, 2.135],
	[41.335, 2.15],
	[41.355, 2.167],
	[41.37, 2.178],
	[41.376, 2.179],
	[41.3815, 2.184],
	[41.378, 2.1868],
	[41.368, 2.1875],
	[41.368, 2.1905],
	[41.3745, 2.191],
	[41.379, 2.1945],
	[41.385, 2.199],
	[41.394, 2.2075],
	[41.405, 2.2205],
	[41.418, 2.233],
	[41.46, 2.275],
	[41.6, 2.6],
	[41.2, 2.6],
];
const PARKS = [
	[
		[41.3893, 2.1836],
		[41.3914, 2.1866],
		[41.3872, 2.1922],
		[41.3846, 2.1905],
		[41.3858, 2.1858],
		[41.3882, 2.1822],
	],
	[
		[41.3712, 2.1525],
		[41.37, 2.166],
		[41.3712, 2.173],
		[41.362, 2.168],
		[41.354, 2.158],
		[41.358, 2.148],
		[41.367, 2.1465],
	],
	[
		[41.4135, 2.1505],
		[41.4165, 2.1505],
		[41.4162, 2.1555],
		[41.4138, 2.1545],
	],
];
const AVENUES = [
	[
		[41.3835, 2.109],
		[41.4113, 2.2185],
	],
	[
		[41.3605, 2.129],
		[41.4215, 2.2112],
	],
	[
		[41.3762, 2.1775],
		[41.3858, 2.1697],
	],
	[
		[41.3878, 2.1705],
		[41.3965, 2.1595],
	],
];
const BLOCK_DEGREES = 133 / 111_000;
const LABEL = { halfWidth: 52, halfHeight: 12 };

const PROMINENT_FIRST = [...NEIGHBOURHOODS].sort((a, b) => b.aliases.length - a.aliases.length);

const labelsFor = (project) => {
	const placed = [];
	for (const neighbourhood of PROMINENT_FIRST) {
		const { x, y } = project(neighbourhood);
		const collides = placed.some(
			(other) =>
				Math.abs(other.x - x) < 2 * LABEL.halfWidth && Math.abs(other.y - y) < 2 * LABEL.halfHeight,
		);
		if (!collides) placed.push({ x, y, label: neighbourhood.label });
	}
	return placed;
};

/** The city under the pins. `project` places a `{lat, lng}`; `scale` is pixels a degree of latitude. */
const MapDrawing = ({ id, width, height, project, scale }) => {
	const pointsOf = (line) =>
		line.map(([lat, lng]) => Object.values(project({ lat, lng })).join()).join(" ");
	const block = BLOCK_DEGREES * scale;
	const anchor = project(NEIGHBOURHOODS[0]);
	return (
		<Svg width={width} height={height}>
			<Defs>
				<Pattern
					id={id}
					patternUnits="userSpaceOnUse"
					width={block}
					height={block}
					patternTransform={`translate(${anchor.x} ${anchor.y}) rotate(45)`}
				>
					<Rect width={block * 0.82} height={block * 0.82} rx={block * 0.16} fill="#E7E4DB" />
				</Pattern>
			</Defs>
			<Rect width={width} height={height} fill="#FBFAF7" />
			<Rect width={width} height={height} fill={`url(#${id})`} />
			{PARKS.map((park, index) => (
				<Polygon key={index} points={pointsOf(park)} fill="#CDE3C3" />
			))}
			{AVENUES.map((avenue, index) => (
				<Polyline
					key={index}
					points={pointsOf(avenue)}
					stroke="#F5DDA4"
					strokeWidth={Math.max(3, block / 4)}
				/>
			))}
			<Polygon points={pointsOf(SEA)} fill="#BFDDE3" />
			{labelsFor(project).map(({ x, y, label }) => (
				<Text
					key={label}
					x={x}
					y={y}
					textAnchor="middle"
					fontSize={10}
					fontWeight="600"
					fontFamily="sans-serif"
					fill={colors.muted}
				>
					{label}
				</Text>
			))}
		</Svg>
	);
};

export default MapDrawing;
