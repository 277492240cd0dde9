import { useServices } from "../context/AppContext";
import { useMine } from "./useLive";

const useFavourites = () => {
	const { favourites } = useServices();
	return useMine("favourites", (observer, uid) => favourites.watchMine(uid, observer), {
		save: true,
	});
};

export default useFavourites;
