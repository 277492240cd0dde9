import { useEffect, useEffectEvent, useState } from "react";
import { findById } from "../../functions/domain/menu.js";
import { useServices, useSession } from "../context/AppContext";
import { dishFormSchema, fieldsOf, stalesTranslations, valuesOf } from "../utils/dishForm";
import { changedParts, theirChanges } from "../utils/dishMerge";
import { gotNoAnswer } from "../utils/waits";
import useDiscardGuard from "./useDiscardGuard";
import useForm from "./useForm";
import useFormat from "./useFormat";
import usePhotoPicker from "./usePhotoPicker";

/**
 * The form for a dish of a live `menu`, or without `dishId` for a new one. What others do to the dish
 * meanwhile never enters the form unseen: it is reported as `changes` to `merge`, or as `isDeleted`.
 */
const useDishForm = ({ menu, dishId, sectionId, onSaved }) => {
	const { amount } = useFormat();
	const { staff, newId } = useServices();
	const isEditor = useSession(({ roles }) => roles.includes("editor"));
	const restaurantId = menu.restaurant.id;

	const [id] = useState(() => dishId ?? newId());
	const stored = findById(menu.dishes, id);
	const [lastHeard, setLastHeard] = useState(stored);
	if (stored && stored !== lastHeard) setLastHeard(stored);
	const isDeleted = Boolean(lastHeard) && !stored;
	const [base, setBase] = useState(() => valuesOf(stored ?? { sectionId }, amount));
	const latest = isDeleted ? { ...lastHeard, photoUrl: base.photoUrl } : stored;
	const theirs = latest && valuesOf(latest, amount);
	const [saved, setSaved] = useState(null);

	// Saves without an answer so far. Once the dish has moved on, it is either one of them, and so
	// nobody else's change, or someone else's, who may have seen one of them and undone it.
	const [unanswered, setUnanswered] = useState([]);
	const overtaken = unanswered
		.filter(({ revision }) => stored && stored.revision !== revision)
		.map(({ values }) => values);
	const buildOnTheirs = () => {
		setBase(theirs);
		setUnanswered([]);
	};
	if (overtaken.some((sent) => changedParts(sent, theirs).length === 0)) buildOnTheirs();

	const form = useForm({
		initialValues: base,
		validationSchema: dishFormSchema,
		onSubmit: async (values) => {
			if (changes.length > 0) return;
			const fields = fieldsOf(values, isEditor);
			// The form lacks nothing of the dish as last heard, so that is the revision it builds on.
			const revision = stored?.revision ?? null;
			const save = () => staff.saveDish({ ...fields, restaurantId, dishId: id, revision });
			const sent = { values: mine, revision };
			setUnanswered((earlier) => [...earlier, sent]);
			await picker.attach([fields.photoUrl], save).catch((error) => {
				if (!gotNoAnswer(error)) setUnanswered((all) => all.filter((each) => each !== sent));
				throw error;
			});
			setSaved(fields);
		},
	});
	const picker = usePhotoPicker(restaurantId, (url) => form.setFieldValue("photoUrl", url));

	// A manager's form neither shows nor sends the speciality, so it is whatever is stored.
	const { isLocalSpeciality, localNote } = (!isEditor && theirs) || form.values;
	const mine = { ...form.values, isLocalSpeciality, localNote };
	const changes = theirs ? theirChanges(base, mine, theirs, overtaken) : [];

	// A dish's photo is deleted with it.
	const forgetPhoto = useEffectEvent(() => {
		if (form.values.photoUrl === base.photoUrl) form.setFieldValue("photoUrl", "");
	});
	useEffect(() => void (isDeleted && forgetPhoto()), [isDeleted]);

	// Leaving waits for the render in which the guard is down.
	const hasInput = isDeleted || picker.busy || changedParts(base, form.values).length > 0;
	useDiscardGuard(hasInput && !saved);
	const leave = useEffectEvent(() => onSaved(saved));
	useEffect(() => void (saved && leave()), [saved]);

	return {
		form,
		picker,
		stored,
		revision: lastHeard?.revision,
		isEditor,
		isDeleted,
		stales: Boolean(stored) && changes.length === 0 && stalesTranslations(stored, mine),
		changes: form.isSubmitting || saved ? [] : changes,
		merge: (fields) => {
			buildOnTheirs();
			form.setStatus(undefined);
			form.setValues({ ...mine, ...fields });
		},
	};
};

export default useDishForm;
