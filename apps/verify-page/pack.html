<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="theme-color" content="#0b3157" />
    <meta property="og:site_name" content="Photo Proof" />
    <meta property="og:title" content="Shared photos" />
    <meta
      property="og:description"
      content="Open the link to see the photos and to check them in your own browser."
    />
    <title>Shared photos · Photo Proof</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/src/styles/report.css" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <!--preload-->
    <div id="root" data-link-path="__LINK_PATH__">
      <header class="band">
        <nav aria-label="Site"><span class="brand">Photo Proof</span></nav>
        <p class="label">Proof pack</p>
        <h1>Shared photos</h1>
      </header>
      <main class="sheet">
        <div class="notice stack script-fallback">
          <h2>Nothing was checked</h2>
          <p>
            This page runs its checks in your browser, with JavaScript. Turn JavaScript on if it is off, then
            reload the page.
          </p>
          <p class="actions">
            <a class="button" href="__LINK_PATH__/report.pdf">PDF report</a>
            <a class="button" href="__LINK_PATH__/pack.zip">Zip of originals</a>
          </p>
        </div>
      </main>
    </div>
    <footer class="footer">
      <a href="/verify">Check a downloaded pack</a>
      <a href="/protocol">Protocol</a>
      <a href="/privacy">Privacy</a>
    </footer>
  </body>
</html>
