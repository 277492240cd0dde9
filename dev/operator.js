/** Stands in for the settings OPERATOR_NAME and OPERATOR_EMAIL. */
export const OPERATOR = { name: "Sample operator", email: "operator@taula.test" };
