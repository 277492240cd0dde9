import { View } from "react-native";
import { range } from "../../utils/lists";
import layout from "../../utils/styles/layout";
import { sizes } from "../../utils/styles/theme";
import Bone from "../global/Bone";
import Card from "../global/Card";
import Skeleton from "../global/Skeleton";

const InboxSkeleton = ({ count = 3, padded }) => (
	<Skeleton padded={padded} style={layout.wideStack}>
		<Bone width="45%" />
		{range(count).map((key) => (
			<Card key={key}>
				<View style={layout.wideRow}>
					<Bone width={62} height={48} radius={sizes.radius} />
					<View style={[layout.fill, layout.stack]}>
						<Bone width="60%" />
						<Bone width="85%" />
					</View>
				</View>
				<Bone height={sizes.target} radius={sizes.radius} />
			</Card>
		))}
	</Skeleton>
);

export default InboxSkeleton;
