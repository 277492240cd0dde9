import { photoIdOf, renditionFor } from "../../functions/domain/photo.js";

/** The MediaStore that keeps photos with Taula's own functions. */
export const createMediaStore = ({ call, functionsUrl }) => {
	const uploadedFor = new Map();
	return {
		/** The file is `{base64, uploadId}` and `path` is "restaurants/<id>". Resolves to its URL. */
		upload: async ({ base64: fileBase64, uploadId }, path) => {
			const [, restaurantId] = path.split("/");
			const { url } = await call("uploadPhoto", { restaurantId, fileBase64, uploadId });
			uploadedFor.set(url, restaurantId);
			return url;
		},

		/** Takes back an upload that was never attached. The server removes replaced photos itself. */
		remove: async (url) => {
			if (uploadedFor.has(url))
				await call("removePhoto", { restaurantId: uploadedFor.get(url), url });
		},

		/** An image source for showing a photo this many pixels wide. */
		source: (url, pixels) => {
			const id = photoIdOf(url);
			return { uri: id ? `${functionsUrl}/photo/${id}?size=${renditionFor(pixels)}` : url };
		},
	};
};
