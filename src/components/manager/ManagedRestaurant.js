import { notAllowed } from "../../../functions/domain/Refusal.js";
import { useSession, useUserId } from "../../context/AppContext";
import { useStaffRestaurant } from "../../hooks/useStaffData";
import WaitingScreen from "../global/WaitingScreen";

/**
 * Shows `children(restaurant)` to its managers and, with `editorsToo`, to editors. Anyone can read a
 * published restaurant, so reading it is no proof that its forms could be saved.
 */
const ManagedRestaurant = ({ restaurantId, title, skeleton, editorsToo, children }) => {
	const source = useStaffRestaurant(restaurantId);
	const uid = useUserId();
	const isEditor = useSession(({ roles }) => roles.includes("editor"));
	if (!source.data) return <WaitingScreen title={title} source={source} skeleton={skeleton} />;
	if (source.data.managerIds.includes(uid) || (editorsToo && isEditor))
		return children(source.data);
	return <WaitingScreen title={title} source={{ error: notAllowed(), retry: source.retry }} />;
};

export default ManagedRestaurant;
