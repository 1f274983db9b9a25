<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <title>Photo Proof</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/src/styles/report.css" />
    <!--preload-->
  </head>
  <body>
    <header class="band">
      <nav><span class="brand">Photo Proof</span></nav>
      <h1>Nothing was checked</h1>
    </header>
  </body>
</html>
