import { View } from "react-native";
import { range } from "../../utils/lists";
import layout from "../../utils/styles/layout";
import { sizes } from "../../utils/styles/theme";
import Bone from "../global/Bone";
import Card from "../global/Card";
import Skeleton from "../global/Skeleton";

const BOX = { height: sizes.target, radius: sizes.radius };

/** Stands in for `count` cards of the translation queue. */
const TranslationSkeleton = ({ count = 2, ...props }) => (
	<Skeleton style={layout.wideStack} {...props}>
		{range(count).map((card) => (
			<Card key={card}>
				<View style={layout.wideRow}>
					<Bone width={sizes.target} {...BOX} />
					<Bone width="50%" height={15} />
				</View>
				{range(3).map((row) => (
					<View key={row} style={layout.row}>
						<Bone {...BOX} style={layout.fill} />
						<Bone {...BOX} style={layout.fill} />
					</View>
				))}
				<Bone {...BOX} />
			</Card>
		))}
	</Skeleton>
);

export default TranslationSkeleton;
