import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useFormat from "../../hooks/useFormat";
import { colors } from "../../utils/styles/theme";
import AllergenPills from "../global/AllergenPills";
import AppText from "../global/AppText";
import IconText from "../global/IconText";
import PhotoRowCard from "./PhotoRowCard";
import PriceDetails from "./PriceDetails";
import StaleNote from "./StaleNote";

/** The one card in which every menu shows every dish. `today` is the restaurant's service date. */
const DishCard = ({ dish, today, children, ...props }) => {
	const { t } = useTranslation();
	const format = useFormat();
	return (
		<PhotoRowCard
			photoUrl={dish.photoUrl}
			title={dish.name}
			price={format.price(dish.priceCents)}
			{...props}
		>
			<View>
				{dish.originalName !== dish.name && <AppText variant="small">{dish.originalName}</AppText>}
				<PriceDetails dish={dish} />
				{dish.stale && <StaleNote />}
			</View>
			{dish.soldOutOn === today && (
				<IconText icon={Ban} variant="tag" color={colors.accentText} text={t("soldOut")} />
			)}
			{children}
			<AllergenPills allergens={dish.allergens} traces={dish.traces} declared={!dish.undeclared} />
		</PhotoRowCard>
	);
};

export default DishCard;
