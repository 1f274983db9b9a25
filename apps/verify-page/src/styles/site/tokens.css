@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2') format('woff2');
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2') format('woff2');
}

@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-500-normal.woff2') format('woff2');
}

:root {
  color-scheme: light;
  --band: #0b3157;
  --on-band: #ffffff;
  --on-band-muted: #b9d2ec;
  --background: #f3f7fb;
  --surface: #ffffff;
  --text: #0c2238;
  --text-muted: #48617a;
  --rule: #c5d4e3;
  --rule-strong: #6c87a3;
  --accent: #0f4c8f;
  --on-accent: #ffffff;
  --pass: #11683a;
  --pass-surface: #e2f4e9;
  --caution: #7f4e00;
  --caution-surface: #fff2d4;
  --fail: #b01e1e;
  --fail-surface: #fde9e7;
  --sans: 'IBM Plex Sans', system-ui, sans-serif;
  --mono: 'IBM Plex Mono', ui-monospace, monospace;
  --gutter: 16px;
  --content-width: 1120px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --band: #0c2a49;
    --background: #07182b;
    --surface: #0d2340;
    --text: #e9f1fa;
    --text-muted: #9fb6ce;
    --rule: #27466b;
    --rule-strong: #6488b0;
    --accent: #8cc4ff;
    --on-accent: #06203d;
    --pass: #6fdb9d;
    --pass-surface: #0d3326;
    --caution: #ffcb66;
    --caution-surface: #382b0c;
    --fail: #ff9d94;
    --fail-surface: #411618;
  }
}

@media (min-width: 720px) {
  :root {
    --gutter: 32px;
  }
}
