<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chulgo · development</title>
    <link rel="icon" href="./photos/carFront.svg" />
    <link rel="stylesheet" href="./page/styles/base.css" />
    <link rel="stylesheet" href="./page/styles/phones.css" />
    <link rel="stylesheet" href="./page/styles/tools.css" />
  </head>
  <body>
    <div id="page"></div>
    <script type="module" src="./page/main.tsx"></script>
  </body>
</html>
