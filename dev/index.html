<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Ripen</title>
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
