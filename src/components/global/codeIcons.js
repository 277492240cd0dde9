import Bean from "lucide-react-native/icons/bean";
import Egg from "lucide-react-native/icons/egg";
import Fish from "lucide-react-native/icons/fish";
import Flower2 from "lucide-react-native/icons/flower-2";
import Gem from "lucide-react-native/icons/gem";
import Heart from "lucide-react-native/icons/heart";
import Leaf from "lucide-react-native/icons/leaf";
import LeafyGreen from "lucide-react-native/icons/leafy-green";
import MapPin from "lucide-react-native/icons/map-pin";
import Milk from "lucide-react-native/icons/milk";
import Nut from "lucide-react-native/icons/nut";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Shell from "lucide-react-native/icons/shell";
import Shrimp from "lucide-react-native/icons/shrimp";
import Sofa from "lucide-react-native/icons/sofa";
import Wheat from "lucide-react-native/icons/wheat";
import Wine from "lucide-react-native/icons/wine";
import Zap from "lucide-react-native/icons/zap";
import Svg, { Path } from "react-native-svg";

// Lucide has no icon for these three, so they are drawn on its grid.
const drawn = (outline) =>
	function DrawnIcon({ size, color }) {
		return (
			<Svg width={size} height={size} viewBox="0 0 24 24">
				<Path
					d={outline}
					fill="none"
					stroke={color}
					strokeWidth={2}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
		);
	};

const Peanuts = drawn(
	"M11.3 7.4a5 5 0 1 1 5.3 5.3c-2 .2-3.7 1.9-3.9 3.9a5 5 0 1 1-5.3-5.3c2-.2 3.7-1.9 3.9-3.9ZM15.5 6.5h.01M17.5 8.8h.01M6.5 15.3h.01M8.6 17.6h.01",
);
const Mustard = drawn(
	"M12 2l-1.5 5h3L12 2ZM9 7h6v3H9ZM9 10a2 2 0 0 0-2 2v8a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2v-8a2 2 0 0 0-2-2M10.5 16h3",
);
const Sesame = drawn(
	"M12 2c1.8 2.2 2.8 4 2.8 5.6a2.8 2.8 0 0 1-5.6 0C9.2 6 10.2 4.2 12 2ZM6 13c1.8 2.2 2.8 4 2.8 5.6a2.8 2.8 0 0 1-5.6 0C3.2 17 4.2 15.2 6 13ZM18 13c1.8 2.2 2.8 4 2.8 5.6a2.8 2.8 0 0 1-5.6 0c0-1.6 1-3.4 2.8-5.6Z",
);

export const CODE_ICONS = {
	allergens: {
		gluten: Wheat,
		crustaceans: Shrimp,
		eggs: Egg,
		fish: Fish,
		peanuts: Peanuts,
		soy: Bean,
		milk: Milk,
		nuts: Nut,
		celery: LeafyGreen,
		mustard: Mustard,
		sesame: Sesame,
		sulphites: Wine,
		lupin: Flower2,
		molluscs: Shell,
	},
	moods: {
		cosy: Sofa,
		romantic: Heart,
		lively: PartyPopper,
		quick_bite: Zap,
		healthy: Leaf,
		treat: Gem,
		local: MapPin,
	},
};
