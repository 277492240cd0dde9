import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	getPendingResultAsync,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from "expo-image-picker";
import { LIMITS } from "../../functions/domain/limits.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { PATIENCE_MS } from "../utils/waits";
import { within } from "./refusals";

const PHOTOS = { mediaTypes: ["images"] };
const QUALITIES = [0.8, 0.5, 0.25];
// The longer side of a 200-megapixel camera's photo is just under this.
const MOST_SOURCE_PIXELS = 16_384;

const refuse = (reason) => () => {
	throw new Refusal(reason);
};

const OPENERS = {
	// The system's picker hands over only what is chosen, so it needs no permission.
	gallery: () => launchImageLibraryAsync(PHOTOS).catch(refuse("photo-type")),
	camera: async () => {
		const { granted } = await requestCameraPermissionsAsync().catch(refuse("camera-unavailable"));
		if (!granted) throw new Refusal("camera-denied");
		return launchCameraAsync(PHOTOS).catch(refuse("camera-unavailable"));
	},
};

const pictureOf = (result) => result?.assets?.[0] ?? null;

const encode = async (image) => {
	for (const compress of QUALITIES) {
		const { base64 } = await image
			.saveAsync({ format: SaveFormat.JPEG, compress, base64: true })
			.catch(refuse("photo-type"));
		if ((base64.length * 3) / 4 < LIMITS.photoBytes) return { base64 };
	}
	throw new Refusal("photo-too-large");
};

const resize = async ({ uri, width, height }) => {
	if (Math.max(width, height) > MOST_SOURCE_PIXELS) throw new Refusal("photo-too-many-pixels");
	const context = ImageManipulator.manipulate(uri, {
		maxWidth: LIMITS.photoPixels,
		maxHeight: LIMITS.photoPixels,
	});
	const image = await context
		.renderAsync()
		.catch(refuse("photo-type"))
		.finally(() => context.release());
	return encode(image).finally(() => image.release());
};

export const photoPicker = {
	/** A picture from the "gallery" or the "camera", or null if none was chosen. */
	pick: async (source) => pictureOf(await OPENERS[source]()),

	/** The picture that was being taken when Android ended the app to make room, if any. */
	recover: () => getPendingResultAsync().then(pictureOf, () => null),

	/** The picture as a MediaStore's file. Encoding it anew turns it upright and drops its GPS data. */
	prepare: (picture) => within(PATIENCE_MS.answer, resize(picture), "photo-type"),
};
