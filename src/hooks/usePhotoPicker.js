import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "../context/AppContext";
import { PATIENCE_MS } from "../utils/waits";

/**
 * A form's photos for one restaurant. `choose("gallery" | "camera")` picks, resizes and uploads one,
 * and hands its URL to `onUploaded`. The form saves through `attach(urls, save)`; whatever it has
 * not attached when it closes is taken back. `unsent` tells that `send` has a photo waiting.
 */
const usePhotoPicker = (restaurantId, onUploaded) => {
	const { media, photoPicker, newId } = useServices();
	const [unsent, setUnsent] = useState(null);
	const [{ loose, underWay }] = useState(() => ({ loose: new Set(), underWay: [] }));

	const tracked = (work) => {
		underWay.push(work);
		return work;
	};

	useEffect(() => {
		photoPicker.recover().then((picture) => picture && setUnsent(picture));
		const takeBack = () => Promise.allSettled([...loose].map((url) => media.remove(url)));
		return () => void Promise.allSettled(underWay).then(takeBack);
	}, [media, photoPicker, loose, underWay]);

	const upload = async (picture) => {
		setUnsent(null);
		const file = await photoPicker.prepare(picture);
		// Sent again under the same id, a photo whose answer was lost is stored once.
		const { uploadId = newId() } = picture;
		setUnsent({ ...picture, uploadId });
		const url = await media.upload({ ...file, uploadId }, `restaurants/${restaurantId}`);
		setUnsent(null);
		loose.add(url);
		return url;
	};

	const sending = useMutation({
		mutationFn: (picture) => tracked(upload(picture)),
		onSuccess: (url) => onUploaded(url),
	});
	const picking = useMutation({
		mutationFn: (source) => photoPicker.pick(source),
		onSuccess: (picture) => picture && sending.mutate(picture),
	});

	// The system's picker may never answer. The form stops waiting, and still takes a late picture.
	const { isPending: isPicking, reset: stopWaiting } = picking;
	useEffect(() => {
		if (!isPicking) return undefined;
		const timer = setTimeout(stopWaiting, PATIENCE_MS.transfer);
		return () => clearTimeout(timer);
	}, [isPicking, stopWaiting]);

	return {
		busy: isPicking || sending.isPending,
		error: picking.error ?? sending.error,
		unsent: unsent !== null,
		choose: (source) => picking.mutate(source),
		send: () => {
			picking.reset();
			sending.mutate(unsent);
		},
		attach: (urls, save) =>
			tracked(
				save().then((result) => {
					for (const url of urls) loose.delete(url);
					return result;
				}),
			),
	};
};

export default usePhotoPicker;
