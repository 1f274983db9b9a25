*,
::before,
::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

html {
  text-size-adjust: 100%;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 400 1rem/1.5 var(--sans);
  overflow-wrap: anywhere;
}

:where(h1, h2, h3, h4, p, dl, dd, figure, ul, ol) {
  margin: 0;
}

h1,
h2,
h3,
h4,
strong,
th {
  font-weight: 600;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
  text-wrap: balance;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}

h3,
h4 {
  font-size: 1rem;
}

a {
  color: var(--accent);
  text-underline-offset: 3px;
}

a:hover {
  text-decoration-thickness: 2px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

svg {
  flex: none;
}

code,
pre,
.mono {
  font: 500 0.875em/1.5 var(--mono);
}

.label,
.title-block dt,
th {
  color: var(--text-muted);
  font: 500 0.75rem/1.35 var(--mono);
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
