import { useTranslation } from "react-i18next";
import { formatsFor } from "../utils/formats";

const useFormat = () => {
	const { i18n } = useTranslation();
	return formatsFor(i18n);
};

export default useFormat;
