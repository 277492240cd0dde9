import { useServices } from "../context/AppContext";
import { useMine } from "./useLive";

/** Follows one of the views of services/manageViews.js, or nothing while there is no `request`. */
const useManageView = (view, { id: restaurantId }, request) => {
	const { manage } = useServices();
	return useMine(request && `${view}/${restaurantId}/${JSON.stringify(request)}`, (observer) =>
		manage[view]({ restaurantId, ...request }, observer),
	);
};

export default useManageView;
