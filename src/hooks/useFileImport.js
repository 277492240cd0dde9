import { usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../context/AppContext";
import useAction from "./useAction";

/**
 * Pick a file, preview it, apply it. `send(input)` calls the import. `file` is set for as long as
 * one is under review, and `result` once it has been applied.
 */
const useFileImport = (send) => {
	const { files } = useServices();
	const dryRun = useMutation({ mutationFn: (file) => send({ ...file, dryRun: true }) });
	const file = dryRun.variables;
	const checkAgain = () => dryRun.mutate(file);

	const realRun = useMutation({
		mutationFn: ({ previewId }) => send({ ...file, dryRun: false, previewId }),
	});
	const apply = () =>
		realRun.mutate(dryRun.data, {
			onSuccess: ({ applied }) => (applied ? dryRun.reset() : checkAgain()),
			onError: ({ reason }) => reason === "preview-outdated" && checkAgain(),
		});

	const reset = () => {
		dryRun.reset();
		realRun.reset();
	};

	const picking = useAction(() => files.pick(), {
		onSuccess: (picked) => {
			if (!picked) return;
			realRun.reset();
			dryRun.mutate(picked);
		},
	});

	// Back leaves the review first, and waits for an import that is under way.
	usePreventRemove(Boolean(file), () => realRun.isPending || reset());

	return {
		file,
		pick: () => picking.mutate(),
		isPicking: picking.isPending,
		preview: { data: dryRun.data, error: dryRun.error, retry: checkAgain },
		apply,
		isApplying: realRun.isPending,
		failure: realRun.error,
		// The preview tells what was done: to a retry, the server says that nothing was left to change.
		result: realRun.data?.applied ? realRun.variables : null,
		reset,
	};
};

export default useFileImport;
