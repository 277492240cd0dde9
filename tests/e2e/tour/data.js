import { RESTAURANTS } from "../../../dev/sample/content.js";
import { sampleMenu } from "../../../dev/sample/menus.js";
import { addDays, DAY, madridDate, MINUTE } from "../../../functions/domain/time.js";
import { refreshCard } from "../../../functions/guide/refreshCard.js";
import { editMenu } from "../../../functions/menus/editMenu.js";
import { addVenue } from "../../support/bookings.js";
import { addRestaurant, addUser } from "../../support/fixtures.js";
import { INLINE_PHOTO } from "../../support/menus.js";

// The sample guide's texts are real words in every language, which a layout has to hold.
const { id: _id, week: _week, covers, dishes, venuePhotos, ...PROFILE } = RESTAURANTS[0];
const DISH_COUNT = 12;
const TIMES = ["13:00", "13:30", "14:00", "20:00", "20:30", "21:00", "21:30", "22:00", "22:30"];

const addMenu = (server, id, status, photos) =>
	editMenu({ ...server, trustsPhoto: () => true }, id, ({ restaurant }) => ({
		restaurant,
		...sampleMenu({ ...PROFILE, id, status, dishes: dishes.slice(0, DISH_COUNT) }, photos, {
			unfinished: true,
		}),
	}));

/** What the tour shows: `logins` by role, and the `ids` that the stops' paths name. */
export const addTourData = async (
	server,
	{
		photoUrls = venuePhotos.map((name) => `${INLINE_PHOTO}#${name}`),
		dishPhotos = dishes.map(() => INLINE_PHOTO),
	} = {},
) => {
	const now = server.clock.now();
	const inDays = (days) => addDays(madridDate(now), days);
	const guest = { guestName: "Alexandra Konstantinova", guestPhone: "+447400123456" };
	const [venue, visitor, editor] = await Promise.all([
		addVenue(server, {
			...PROFILE,
			name: "La Fonda del Passeig de Sant Joan",
			collections: ["locals", "fine_dining"],
			closures: [{ from: inDays(20), to: inDays(27) }],
			photoUrls,
			times: TIMES,
			covers,
		}),
		addUser(server, { displayName: guest.guestName, emailVerified: false }),
		addUser(server, { roles: ["editor"] }),
	]);
	const { restaurantId, manager } = venue;
	const addDraft = (fields) =>
		addRestaurant(server, { status: "draft", managerIds: [manager.uid], ...fields });
	const book = (days, more) => venue.book(visitor, { ...guest, date: inDays(days), ...more });

	const [draft, empty, pending, confirmed, declined] = await Promise.all([
		addDraft({ name: "El Rebost de la Barceloneta", photoUrls }),
		addDraft({ name: "Bar Nou" }),
		book(3, { note: "A quiet table, please.", allergens: ["nuts", "sulphites"] }),
		book(4),
		book(5),
		addMenu(server, restaurantId, "published", dishPhotos),
		venue.store(
			{ ...guest, userId: visitor.uid, slotTime: now - 20 * MINUTE },
			{ ...guest, userId: visitor.uid, slotTime: now - 3 * DAY, status: "completed" },
		),
		server.db
			.doc(`favourites/${visitor.uid}_${restaurantId}`)
			.set({ userId: visitor.uid, restaurantId, createdAt: new Date(now) }),
	]);
	await Promise.all([
		addMenu(server, draft.id, "draft", dishPhotos),
		venue.decide(confirmed, "confirmed"),
		venue.decide(declined, "declined", { reason: "Tenemos una fiesta privada." }),
		refreshCard(server, restaurantId),
	]);

	return {
		logins: { visitor, manager, editor },
		ids: {
			restaurant: restaurantId,
			draft: draft.id,
			empty: empty.id,
			dish: `${restaurantId}_canelons`,
			pending: pending.id,
			confirmed: confirmed.id,
			declined: declined.id,
			day: inDays(3),
			closedDay: inDays(21),
		},
	};
};
