import { spanOf } from "../functions/domain/hours.js";
import { withDefaults } from "../functions/domain/records.js";
import { timeOfMinutes } from "../functions/domain/time.js";
import { rememberIngredients } from "../functions/editorial/glossary.js";
import { refreshCard } from "../functions/guide/refreshCard.js";
import { editMenu } from "../functions/menus/editMenu.js";
import { LOGINS } from "./logins.js";
import { seedBookings } from "./sample/bookings.js";
import { DISHES, INGREDIENTS, RESTAURANTS } from "./sample/content.js";
import { sampleMenu } from "./sample/menus.js";
import { createSamplePhotos } from "./sample/photos.js";

const SLOT_MINUTES = 30;
const LAST_SEATING_MINUTES = 60;

const MANAGED = [
	RESTAURANTS[0],
	RESTAURANTS.find(({ id }) => id === "jamon-y-porron"),
	RESTAURANTS.at(-1),
];

const addAccount = async ({ auth, db, clock }, { uid, email, password, roles, ...profile }) => {
	await auth.createUser({ uid, email, password, emailVerified: true });
	await auth.setCustomUserClaims(uid, { roles });
	await db
		.doc(`users/${uid}`)
		.set({ ...profile, authSubject: uid, roles, allergens: [], createdAt: new Date(clock.now()) });
};

const addSlots = (batch, db, { id, covers }, hours) => {
	for (const shift of hours) {
		const { start, end } = spanOf(shift);
		for (let minutes = start; minutes <= end - LAST_SEATING_MINUTES; minutes += SLOT_MINUTES) {
			batch.create(db.collection("slots").doc(), {
				restaurantId: id,
				weekday: shift.weekday,
				time: timeOfMinutes(minutes),
				covers,
			});
		}
	}
};

const addRestaurant = async (context, photos, sample, index) => {
	const { id, week, covers, dishes, venuePhotos, status, ...fields } = sample;
	const hours = week.flatMap(({ weekdays, shifts }) =>
		weekdays.flatMap((weekday) => shifts.map(([open, close]) => ({ weekday, open, close }))),
	);
	const managed = MANAGED.includes(sample);

	const batch = context.db.batch();
	batch.create(
		context.db.doc(`restaurants/${id}`),
		withDefaults("restaurants", {
			...fields,
			hours,
			status: "draft",
			managerIds: managed ? [LOGINS.manager.uid] : [],
		}),
	);
	addSlots(batch, context.db, sample, hours);
	const [dishUrls, venueUrls] = await Promise.all([
		Promise.all(dishes.map((slug) => photos.ofDish(sample, slug))),
		Promise.all([0, 1].map((scene) => photos.ofVenue(sample, scene))),
		batch.commit(),
	]);

	// Every other restaurant leads with a dish, so that lists are varied.
	const mains = dishUrls.filter((_, position) => DISHES[dishes[position]].course === "mains");
	const photoUrls = venueUrls.toSpliced(
		index % 2 ? 0 : 1,
		0,
		mains[index % mains.length] ?? dishUrls[0],
	);
	await editMenu(context, id, ({ restaurant }) => ({
		restaurant: { ...restaurant, photoUrls, status },
		...sampleMenu(sample, dishUrls, { unfinished: managed }),
	}));
	await refreshCard(context, id);
};

/** Loads the sample guide into empty emulators. */
export const seed = async (context, { photoFolder, onProgress }) => {
	const photos = createSamplePhotos(context, photoFolder);
	for (const login of Object.values(LOGINS)) await addAccount(context, login);
	for (const [index, sample] of RESTAURANTS.entries()) {
		await addRestaurant(context, photos, sample, index);
		onProgress(index + 1, RESTAURANTS.length);
	}
	await rememberIngredients(
		context,
		Object.entries(INGREDIENTS).map(([es, translations]) => ({ es, ...translations })),
	);
	await seedBookings(context, RESTAURANTS[0].id);
};
