import { useMutation } from "@tanstack/react-query";
import { useToast } from "../context/AppContext";
import useErrorText from "./useErrorText";

/** A mutation for a button outside any form: its failure is told in a toast. */
const useAction = (action, options) => {
	const toast = useToast();
	const errorText = useErrorText();
	return useMutation({
		mutationFn: async (input) => action(input),
		onError: (error) => toast(errorText(error)),
		...options,
	});
};

export default useAction;
