/** Set with `localStorage.taulaDev = JSON.stringify({…})`, and read when the page loads. */
export const options = {
	clockOffset: 0,
	fakeMedia: false,
	meter: false,
	refusePush: false,
	...JSON.parse(localStorage.getItem("taulaDev")),
};

/** The option `login`, `{email, password}`, signs in before the app starts. It works once. */
export const takeLogin = () => {
	const { login, ...others } = options;
	if (login) localStorage.setItem("taulaDev", JSON.stringify(others));
	return login;
};
