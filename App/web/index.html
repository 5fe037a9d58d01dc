<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#F2F2F6"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#000000"
      media="(prefers-color-scheme: dark)"
    />
    <link rel="icon" type="image/svg+xml" href="../assets/icon.svg" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <title>Home Equipment</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Home Equipment needs JavaScript.</noscript>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
