.narrow {
  --content-width: 720px;
}

.band,
.sheet,
.footer {
  padding-inline: max(var(--gutter), calc((100% - var(--content-width)) / 2));
}

.band {
  --grid-line: rgb(255 255 255 / 7%);
  padding-bottom: 24px;
  background:
    linear-gradient(var(--grid-line) 1px, transparent 1px) 0 -1px / 16px 16px,
    linear-gradient(90deg, var(--grid-line) 1px, transparent 1px) -1px 0 / 16px 16px,
    var(--band);
  color: var(--on-band);
}

.band nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 16px;
  padding-block: 8px;
}

.band nav a,
.footer a {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  font-size: 0.875rem;
}

.band a,
.band p,
.band .label {
  color: var(--on-band-muted);
}

.band h1 {
  margin-block: 4px;
}

.band :focus-visible {
  outline-color: var(--on-band);
}

.band nav .brand {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  color: var(--on-band);
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
}

.brand::before {
  content: '';
  width: 24px;
  height: 24px;
  background: currentColor;
  mask: url('./mark.svg');
  print-color-adjust: exact;
}

.sheet {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 40px;
  padding-block: var(--gutter) 56px;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 24px;
  padding-block: 8px;
  border-top: 1px solid var(--rule);
}

@media print {
  :root {
    --background: #ffffff;
    --on-band: var(--text);
    --on-band-muted: var(--text-muted);
    --gutter: 0px;
    font-size: 13px;
  }

  body {
    display: block;
  }

  .band {
    margin-bottom: 16px;
    padding-bottom: 12px;
    border-bottom: 2px solid var(--band);
    background: none;
  }

  .band nav > :not(.brand),
  .footer {
    display: none;
  }
}
