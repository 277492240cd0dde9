<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>Taula</title>
		<style>
			html {
				height: 100%;
				background: #1d2527;
			}
			/* The transform keeps sheets and dialogs inside the phone-width column. */
			body {
				height: 100%;
				max-width: 430px;
				margin: 0 auto;
				overflow: hidden;
				background: #f8f7f4;
				transform: translateZ(0);
				word-break: keep-all;
			}
			#root {
				display: flex;
				height: 100%;
			}
			/* Lists scroll as on a phone, and focus has the app's colour. */
			* {
				scrollbar-width: none;
				overflow-anchor: none;
				caret-color: #0b5f66;
			}
			[tabindex="0"]:focus-visible {
				outline: 2px solid #0b5f66;
				outline-offset: -2px;
				box-shadow: inset 0 0 0 4px #fff;
			}
			[tabindex="-1"] {
				outline: none;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
		<script>
			// Sheets stand outside the app's root, so the whole page takes the app's language.
			const root = document.getElementById("root");
			new MutationObserver(() => {
				const { lang } = root.querySelector("[lang]") ?? document.documentElement;
				if (lang !== document.documentElement.lang) document.documentElement.lang = lang;
			}).observe(root, { subtree: true, childList: true, attributeFilter: ["lang"] });
		</script>
	</body>
</html>
