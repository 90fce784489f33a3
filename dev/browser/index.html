<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Chulgo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./system.css" />
  </head>
  <body>
    <div id="app"></div>
    <aside id="banners" aria-label="System banners"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
