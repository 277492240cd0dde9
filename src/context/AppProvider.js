import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { createStores } from "../stores";
import { AppContext } from "./AppContext";

// Screens decide what happens offline, and a failure is shown at once, with a way to retry.
const REQUESTS = { networkMode: "always", retry: false, gcTime: 0, refetchOnWindowFocus: false };

/** Hands the services and stores down, once what the phone has kept is loaded. */
const AppProvider = ({ services, children }) => {
	const [app, setApp] = useState(null);
	const [queryClient] = useState(
		() => new QueryClient({ defaultOptions: { queries: REQUESTS, mutations: REQUESTS } }),
	);

	useEffect(() => {
		const started = createStores(services).then((stores) => {
			// In reverse, so that a store is listening before the ones that it follows speak.
			const stops = Object.values(stores)
				.reverse()
				.map((store) => store.getState().start?.());
			setApp({ services, stores });
			return stops;
		});
		return () => void started.then((stops) => stops.forEach((stop) => stop?.()));
	}, [services]);

	// Dishes and free times on screen are asked for again when the user comes back.
	useEffect(
		() =>
			services.device.onReturn(() => {
				focusManager.setFocused(false);
				focusManager.setFocused(true);
			}),
		[services],
	);

	if (!app) return null;
	return (
		<AppContext value={app}>
			<I18nextProvider i18n={app.stores.language.getState().i18n}>
				<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
			</I18nextProvider>
		</AppContext>
	);
};

export default AppProvider;
