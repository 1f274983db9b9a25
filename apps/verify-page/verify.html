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
    <meta property="og:title" content="Check a downloaded pack" />
    <meta property="og:description" content="Check a proof pack in your own browser, without uploading it." />
    <title>Check a downloaded pack · Photo Proof</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/src/styles/report.css" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <div id="root">
      <header class="band">
        <nav aria-label="Site"><span class="brand">Photo Proof</span></nav>
        <p class="label">Verifier</p>
        <h1>Check a downloaded pack</h1>
      </header>
      <main class="sheet">
        <div class="notice stack script-fallback">
          <h2>Nothing was checked</h2>
          <p>
            This page runs its checks in your browser, with JavaScript. Turn JavaScript on if it is off, then
            reload the page.
          </p>
          <p>Or run the <a href="/verify.mjs" download>offline verifier</a>.</p>
        </div>
      </main>
    </div>
    <footer class="footer">
      <a href="/protocol">Protocol</a>
      <a href="/privacy">Privacy</a>
    </footer>
  </body>
</html>
