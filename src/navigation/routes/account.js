import AccountDetailsScreen from "../../screens/auth/AccountDetailsScreen";
import DeleteAccountScreen from "../../screens/auth/DeleteAccountScreen";
import RecoverScreen from "../../screens/auth/RecoverScreen";
import SignInScreen from "../../screens/auth/SignInScreen";
import SignUpScreen from "../../screens/auth/SignUpScreen";
import VerifyAddressScreen from "../../screens/auth/VerifyAddressScreen";
import AboutScreen from "../../screens/visitor/AboutScreen";
import AllergensScreen from "../../screens/visitor/AllergensScreen";
import LanguageScreen from "../../screens/visitor/LanguageScreen";
import PrivacyScreen from "../../screens/visitor/PrivacyScreen";

const roles = ["visitor"];

export default {
	root: {
		SignIn: { screen: SignInScreen, path: "sign-in" },
		SignUp: { screen: SignUpScreen, path: "sign-up" },
		Recover: { screen: RecoverScreen, path: "recover" },
		Allergens: { screen: AllergensScreen, path: "allergens" },
		Privacy: { screen: PrivacyScreen, path: "privacy" },
		AccountDetails: { screen: AccountDetailsScreen, path: "account", roles },
		VerifyAddress: { screen: VerifyAddressScreen, path: "account/verify", roles },
		DeleteAccount: { screen: DeleteAccountScreen, path: "account/delete", roles },
	},
	profile: {
		Language: { screen: LanguageScreen, path: "language" },
		About: { screen: AboutScreen, path: "about" },
	},
};
