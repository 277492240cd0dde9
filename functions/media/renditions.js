import sharp from "sharp";
import { LIMITS } from "../domain/limits.js";
import { RENDITIONS } from "../domain/photo.js";
import { invalid } from "../domain/Refusal.js";

const MOST_BYTES = { small: 20_000, medium: 200_000, large: 900_000 };
const QUALITIES = [70, 56, 42, 28, 14, 1];

const unreadable = () => {
	throw invalid("photo-type");
};

const encode = async (image, size) => {
	const side = RENDITIONS[size];
	const shape = size === "small" ? { fit: "cover" } : { fit: "inside", withoutEnlargement: true };
	for (const quality of QUALITIES) {
		const bytes = await image
			.clone()
			.resize(side, side, shape)
			.webp({ quality, effort: 4 })
			.toBuffer()
			.catch(unreadable);
		if (bytes.length <= MOST_BYTES[size]) return bytes;
	}
	throw invalid("photo-too-large");
};

/** A JPEG or PNG as three upright WebP renditions, which carry none of its metadata. */
export const makeRenditions = async (file) => {
	if (file.length >= LIMITS.photoBytes) throw invalid("photo-too-large");
	if (file.length === 0) unreadable();
	const { format, width, height } = await sharp(file, { limitInputPixels: false })
		.metadata()
		.catch(unreadable);
	if (format !== "jpeg" && format !== "png") unreadable();
	if (Math.max(width, height) > LIMITS.uploadPixels) throw invalid("photo-too-many-pixels");

	const image = sharp(file).autoOrient().flatten({ background: "white" });
	return Object.fromEntries(
		await Promise.all(
			Object.keys(RENDITIONS).map(async (size) => [size, await encode(image, size)]),
		),
	);
};
