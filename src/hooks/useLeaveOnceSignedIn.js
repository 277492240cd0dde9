import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useSession } from "../context/AppContext";

const WAYS_IN = ["SignIn", "SignUp", "Recover"];

/** Once someone is signed in, goes back to the screen that asked for it. */
const useLeaveOnceSignedIn = () => {
	const navigation = useNavigation();
	const focused = useIsFocused();
	const signedIn = useSession(({ user, busy }) => Boolean(user) && !busy);
	useEffect(() => {
		if (!focused || !signedIn) return;
		const { routes } = navigation.getState();
		navigation.pop([...routes].reverse().findIndex(({ name }) => !WAYS_IN.includes(name)));
	}, [focused, signedIn, navigation]);
};

export default useLeaveOnceSignedIn;
