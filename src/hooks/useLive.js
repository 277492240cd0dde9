import { useEffect, useEffectEvent } from "react";
import { Refusal } from "../../functions/domain/Refusal.js";
import { useLiveStore, useOnline, useUserId } from "../context/AppContext";

const OFFLINE = new Refusal("offline");

/** What a screen needs to know of followed data. `savedAt` is set only while it shows a copy. */
export const viewOf = ({ data, error, confirmed, savedAt, copyRead }, online, retry) => ({
	data,
	error: !online && copyRead ? OFFLINE : (error ?? null),
	savedAt: data && !(confirmed && online) ? savedAt : null,
	retry,
});

/**
 * Follows server data for as long as the component is mounted: `{data, error, savedAt, retry}`.
 * `key` names the data, or is null to follow nothing. `subscribe({next, error})` starts a listener.
 * With `save`, the data is kept on the phone and shown until the server answers. A function,
 * `save(data)`, writes that copy its own way.
 */
const useLive = (key, subscribe, { save = false } = {}) => {
	const online = useOnline();
	const entry = useLiveStore((state) => state.entries[key]);
	const follow = useLiveStore((state) => state.follow);
	const retry = useLiveStore((state) => state.retry);

	const start = useEffectEvent(() => follow(key, { subscribe, save }));
	useEffect(() => (key ? start() : undefined), [key]);

	return viewOf({ copyRead: !save, ...entry }, online, () => retry(key));
};

/** `useLive` for the signed-in user's own data. `subscribe` also gets their id. */
export const useMine = (name, subscribe, options) => {
	const uid = useUserId();
	return useLive(
		uid && name && `user/${uid}/${name}`,
		(observer) => subscribe(observer, uid),
		options,
	);
};

/** Several followed sources as one, whose `data` is there once they all have theirs. */
export const together = (sources, data) => ({
	data: sources.every((source) => source.data !== undefined) ? data : undefined,
	error: sources.find((source) => source.error)?.error ?? null,
	savedAt: sources.find((source) => source.savedAt)?.savedAt ?? null,
	retry: () => sources.forEach((source) => source.retry()),
});

export default useLive;
