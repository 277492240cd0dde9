/** A browser has no calendar to add to, so this lists the events and shows each one. */
export const createFakeCalendar = () => {
	const events = [];
	return {
		events,
		add: async (event) => {
			events.push(event);
			window.alert(
				`A phone would now open its calendar with:\n\n${event.title}\n${event.location}\n${event.notes}`,
			);
		},
	};
};
