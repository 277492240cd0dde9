import { createStore } from "zustand";
import { SHARD_IDS, unpackCards } from "../../functions/domain/guideIndex.js";
import { catalogueOf } from "../utils/catalogue";
import { chunks } from "../utils/lists";

// All reads share one stream, where whatever the visitor opens waits behind the shards asked for.
const SHARDS_AT_ONCE = 2;

const copyKey = (shardId) => `guide/${shardId}`;

const restaurantIdOf = (key) => /^restaurant\/([^/]+)\//.exec(key)?.[1];

/** The guide index: kept on the phone, and brought up to date one changed shard at a time. */
export const createGuideStore = ({ guide, persisted, clock }) =>
	createStore((set, get) => {
		const shards = new Map();
		let turn = Promise.resolve();
		let stop;

		const hold = (shardId, { version, json }) =>
			shards.set(shardId, { version, cards: unpackCards(json) });

		const publish = () =>
			set({ catalogue: catalogueOf([...shards.values()].flatMap(({ cards }) => cards)) });

		const restore = async () => {
			const [checked, ...copies] = await Promise.all(
				["checked", ...SHARD_IDS].map((id) => persisted.copies.read(copyKey(id))),
			);
			// A damaged shard is left out, and so is fetched again.
			await Promise.allSettled(
				copies.map(async (copy, index) => copy && hold(SHARD_IDS[index], copy.data)),
			);
			if (checked) publish();
			set({ savedAt: checked?.savedAt ?? null, copyRead: true });
		};

		const fetchShard = async (shardId, version) => {
			const shard = (version && (await guide.readShard(shardId))) || { json: "[]" };
			hold(shardId, shard);
			persisted.copies.save(copyKey(shardId), { version: shard.version, json: shard.json });
		};

		const refresh = async (versions) => {
			const changed = SHARD_IDS.filter(
				(shardId) => shards.get(shardId)?.version !== versions[shardId],
			);
			for (const some of chunks(changed, SHARDS_AT_ONCE))
				await Promise.all(some.map((shardId) => fetchShard(shardId, versions[shardId])));
			if (changed.length > 0 || !get().catalogue) publish();
			set({ error: null, confirmed: true, savedAt: clock.now() });
			persisted.copies.save(copyKey("checked"), versions);
			const { byId } = get().catalogue;
			if (changed.length > 0)
				persisted.copies.forget((key) => restaurantIdOf(key) && !byId.has(restaurantIdOf(key)));
		};

		const fail = (error) => set({ error, confirmed: false });
		const inTurn = (step) => (turn = turn.then(step).catch(fail));

		const listen = () => {
			stop?.();
			stop = guide.watchVersions({
				next: (versions) => inTurn(() => refresh(versions)),
				error: (error) => inTurn(() => fail(error)),
			});
		};

		return {
			catalogue: undefined,
			error: null,
			confirmed: false,
			savedAt: null,
			copyRead: false,

			start: () => {
				inTurn(restore);
				listen();
				return () => stop();
			},

			retry: () => {
				set({ error: null });
				listen();
			},

			/** Forgets a restaurant that turned out not to be published. */
			drop: (restaurantId) => {
				persisted.forgetViewedPages(restaurantId);
				if (!get().catalogue?.byId.has(restaurantId)) return;
				for (const [shardId, { cards }] of shards) {
					const others = cards.filter(({ id }) => id !== restaurantId);
					if (others.length < cards.length) shards.set(shardId, { version: null, cards: others });
				}
				publish();
			},
		};
	});
