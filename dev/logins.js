const password = "bon-profit";

/** The accounts that the sample guide comes with. They exist only in the emulators. */
export const LOGINS = {
	visitor: {
		uid: "sample-visitor",
		email: "visitor@taula.test",
		password,
		displayName: "Sample Visitor",
		language: "en",
		roles: ["visitor"],
	},
	manager: {
		uid: "sample-manager",
		email: "manager@taula.test",
		password,
		displayName: "Sample Manager",
		language: "es",
		roles: ["visitor", "manager"],
	},
	editor: {
		uid: "sample-editor",
		email: "editor@taula.test",
		password,
		displayName: "Sample Editor",
		language: "en",
		roles: ["visitor", "editor"],
	},
};
