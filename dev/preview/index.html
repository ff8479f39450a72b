<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nameplate</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./preview.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
    <link rel="stylesheet" href="./standIns/standIns.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
