import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

export const useServices = () => useContext(AppContext).services;

const hookFor = (name) =>
	function useAppStore(selector) {
		return useStore(useContext(AppContext).stores[name], selector);
	};

export const useAllergens = hookFor("allergens");
const useConnection = hookFor("connection");
export const useDrafts = hookFor("drafts");
export const useFeedback = hookFor("feedback");
export const useFinder = hookFor("finder");
export const useGuideStore = hookFor("guide");
export const useLanguage = hookFor("language");
export const useLiveStore = hookFor("live");
export const usePicks = hookFor("picks");
export const usePlace = hookFor("place");
export const usePush = hookFor("push");
export const useSession = hookFor("session");

export const useOnline = () => useConnection((state) => state.online);
export const useToast = () => useFeedback((state) => state.toast);
export const useConfirm = () => useFeedback((state) => state.confirm);
export const useUserId = () => useSession((state) => state.user?.uid ?? null);
