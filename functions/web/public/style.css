@font-face {
	font-family: Manrope;
	font-weight: 200 800;
	font-display: swap;
	src: url(latin.woff2);
}
@font-face {
	font-family: Manrope;
	font-weight: 200 800;
	font-display: swap;
	src: url(cyrillic.woff2);
	unicode-range: U+400-45F;
}

/* The app's theme, which a test holds these to. */
:root {
	--primary: #0b5f66;
	--tint: #e6f1f1;
	--accent: #c2491d;
	--accentText: #a63b14;
	--accentTint: #fcede6;
	--ground: #f8f7f4;
	--card: #ffffff;
	--text: #1d2527;
	--muted: #5b6669;
	--border: #e3e1db;
	--outline: #8a9294;
}

* {
	box-sizing: border-box;
	margin: 0;
	min-width: 0;
}
:focus-visible {
	outline: 2px solid var(--primary);
	outline-offset: 2px;
}
:lang(ko) {
	word-break: keep-all;
}

body {
	max-width: 36rem;
	margin: auto;
	padding: 20px;
	background: var(--ground);
	color: var(--text);
	font:
		500 1rem/1.5 Manrope,
		system-ui,
		sans-serif;
	overflow-wrap: anywhere;
	hyphens: auto;
	hyphenate-limit-chars: 14;
}
body,
main,
.card,
.field,
footer,
ul {
	display: grid;
	gap: 12px;
}
body {
	gap: 24px;
}
.field,
ul {
	gap: 6px;
}
ul {
	padding-left: 1.2em;
}
footer,
nav.card {
	gap: 0;
}
header,
.brand,
.check,
a,
summary {
	display: flex;
	align-items: center;
	gap: 12px;
	min-height: 44px;
}
header {
	position: relative;
	flex-wrap: wrap;
	justify-content: space-between;
}
h1,
.brand {
	font-size: min(1.75rem, 11vw);
	font-weight: 800;
	line-height: 1.25;
	letter-spacing: -0.5px;
}
h2,
label,
a,
summary {
	font-size: 1rem;
	font-weight: 700;
}
.brand,
.card h2,
a,
summary {
	color: var(--primary);
}
.hint {
	color: var(--muted);
	font-size: 0.875rem;
}
.card,
summary {
	padding: 16px;
	border: 1px solid var(--border);
	border-radius: 12px;
	background: var(--card);
}
summary {
	padding-block: 0;
	border-radius: 999px;
	cursor: pointer;
}
summary::-webkit-details-marker {
	display: none;
}
summary::after {
	content: "";
	padding: 3px;
	border: solid;
	border-width: 0 2px 2px 0;
	transform: translateY(-2px) rotate(45deg);
}
nav.card {
	position: absolute;
	right: 0;
	margin-top: 6px;
	padding: 6px;
	box-shadow: 0 6px 20px rgb(15 22 24 / 22%);
}
nav a {
	padding: 0 32px 0 12px;
	border-radius: 8px;
	text-decoration: none;
}
form a {
	justify-content: center;
	text-align: center;
}
.field input,
button,
.error,
.notice {
	padding: 12px 14px;
	border: 0;
	border-radius: 12px;
	font: inherit;
}
.field input {
	width: 100%;
	border: 1px solid var(--outline);
	color: inherit;
}
.field input[aria-invalid] {
	border-color: var(--accentText);
	outline-color: var(--accentText);
}
.check input {
	flex: none;
	width: 24px;
	height: 24px;
	display: grid;
	place-content: center;
	border: 2px solid var(--outline);
	border-radius: 7px;
	appearance: none;
}
.check input:checked {
	border-color: var(--primary);
	background: var(--primary);
}
.check input:checked::after {
	content: "";
	padding: 5px 2px;
	border: solid var(--card);
	border-width: 0 2px 2px 0;
	transform: translateY(-1px) rotate(45deg);
}
button {
	background: var(--primary);
	color: var(--card);
	font-weight: 700;
	cursor: pointer;
}
button:active {
	opacity: 0.8;
}
.danger {
	background: var(--accent);
}
.tonal,
.notice,
[aria-current="true"] {
	background: var(--tint);
	color: var(--primary);
}
.error {
	background: var(--accentTint);
	color: var(--accentText);
}
