import { useTranslation } from "react-i18next";
import { hasAllergenDeclaration } from "../../../functions/domain/completeness.js";
import { findById } from "../../../functions/domain/menu.js";
import { parsePrice } from "../../../functions/domain/price.js";
import useFormat from "../../hooks/useFormat";
import { dotted } from "../../utils/formats";
import { colors } from "../../utils/styles/theme";
import AllergenPills from "../global/AllergenPills";
import AppText from "../global/AppText";
import Photo from "../global/Photo";

/** One version of one part of a dish form, to be read: the `fields` of an option of `theirChanges`. */
const DishPartValue = ({ part, fields, sections }) => {
	const { t } = useTranslation("menuEditor");
	const format = useFormat();

	if (part === "allergens")
		return <AllergenPills {...fields} declared={hasAllergenDeclaration(fields)} />;
	if (fields.photoUrl) return <Photo url={fields.photoUrl} size={72} label={t("photo.ofDish")} />;

	const price = ({ priceCents: typed }) =>
		parsePrice(typed) === null ? typed : format.price(parsePrice(typed));
	const writers = {
		sectionId: ({ sectionId }) => findById(sections, sectionId)?.title.es,
		price: ({ priceUnit, minPersons }) =>
			dotted(
				price(fields),
				t(`priceUnits.${priceUnit}`),
				minPersons > 1 && t("minPersons", { count: minPersons }),
			),
		portion: ({ portion }) => portion && dotted(t(`portions.${portion.kind}`), price(portion)),
		ingredients: ({ ingredients }) => ingredients.join(", "),
		speciality: ({ isLocalSpeciality, localNote }) =>
			dotted(isLocalSpeciality ? t("localSpeciality") : t("conflict.noSpeciality"), localNote),
	};
	const text = writers[part] ? writers[part](fields) : fields[part];
	return <AppText color={text ? colors.text : colors.muted}>{text || t("conflict.blank")}</AppText>;
};

export default DishPartValue;
