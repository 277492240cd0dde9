import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold";
import { NotoSansKR_400Regular } from "@expo-google-fonts/noto-sans-kr/400Regular";
import { NotoSansKR_700Bold } from "@expo-google-fonts/noto-sans-kr/700Bold";

const MANROPE = {
	files: { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold },
	families: {
		regular: "Manrope_500Medium",
		bold: "Manrope_700Bold",
		heavy: "Manrope_800ExtraBold",
	},
};

const HANGUL = {
	files: { NotoSansKR_400Regular, NotoSansKR_700Bold },
	families: {
		regular: "NotoSansKR_400Regular",
		bold: "NotoSansKR_700Bold",
		heavy: "NotoSansKR_700Bold",
	},
};

/** The Hangul files weigh 12 MB, so only Korean loads them. */
export const typefaceFor = (language) => (language === "ko" ? HANGUL : MANROPE);
