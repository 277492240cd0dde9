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
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
