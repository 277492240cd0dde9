import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "../context/AppContext";

/**
 * A form's photos for one restaurant. `choose("gallery" | "camera")` picks, resizes and uploads one,
 * and hands its URL to `onUploaded`. The form saves through `attach(urls, save)`; whatever it has
 * not attached when it closes is taken back. `unsent` tells that `send` has a photo waiting.
 */
const usePhotoPicker = (restaurantId, onUploaded) => {
	const { media, photoPicker } = useServices();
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
		if (!picture) return null;
		setUnsent(null);
		const file = await photoPicker.prepare(picture);
		setUnsent(picture);
		const url = await media.upload(file, `restaurants/${restaurantId}`);
		setUnsent(null);
		loose.add(url);
		return url;
	};

	const { mutate, isPending, error } = useMutation({
		mutationFn: (getPicture) => tracked(getPicture().then(upload)),
		onSuccess: (url) => url && onUploaded(url),
	});

	return {
		busy: isPending,
		error,
		unsent: unsent !== null,
		choose: (source) => mutate(() => photoPicker.pick(source)),
		send: () => mutate(async () => unsent),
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
