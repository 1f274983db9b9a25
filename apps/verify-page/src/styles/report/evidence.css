.layers li {
  display: grid;
  grid-template: 'title status' 'detail detail' / minmax(0, 1fr) auto;
  align-items: center;
  gap: 4px 16px;
  padding: 12px 16px;
}

.layers strong {
  grid-area: title;
}

.layers .status {
  grid-area: status;
  justify-self: start;
  padding: 2px 10px 2px 8px;
  border: 1px solid var(--tone);
  border-radius: 2px;
  background: var(--tone-surface);
}

.layers p {
  grid-area: detail;
  color: var(--text-muted);
}

.layers p::first-letter {
  text-transform: uppercase;
}

:is(.layers, .checks) [data-status='fail'] {
  background: var(--fail-surface);
}

.map {
  margin-bottom: -1px;
  border: 1px solid var(--rule);
  background: var(--surface);
}

.map div {
  aspect-ratio: 1200 / 720;
  background: var(--background);
}

.map img {
  display: block;
  width: 100%;
}

.map figcaption {
  padding: 8px 12px;
  border-top: 1px solid var(--rule);
}

.disclosure summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 16px;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

.disclosure summary::-webkit-details-marker {
  display: none;
}

.disclosure summary:is(:hover, :active) {
  background: var(--background);
}

.disclosure[open] summary svg {
  rotate: 180deg;
}

.trust-basis {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 260px), 1fr));
  gap: 24px 32px;
  padding: 16px 16px 24px;
  border-top: 1px solid var(--rule);
}

.trust-basis ul {
  padding-inline-start: 20px;
  list-style: square;
}

.trust-basis li {
  margin-top: 8px;
}

.checks h3 {
  padding: 12px 16px;
  border-top: 1px solid var(--rule);
  background: var(--background);
}

.checks ul {
  padding: 0;
  font-size: 0.875rem;
  list-style: none;
}

.checks li {
  display: grid;
  grid-template-columns: 4.5rem minmax(0, 1fr);
  align-items: start;
  gap: 8px;
  padding: 12px 16px;
  border-top: 1px solid var(--rule);
}

.checks dl {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: 4.5rem minmax(0, 1fr);
  align-items: baseline;
  gap: 4px 8px;
}

.checks code {
  font-size: 0.75rem;
}

@media screen and (prefers-color-scheme: dark) {
  .map img {
    filter: invert(1) hue-rotate(180deg);
    mix-blend-mode: screen;
  }
}

@media (min-width: 880px), print {
  .layers li {
    grid-template: 'title detail status' / 13rem minmax(0, 1fr) auto;
  }

  .about:has(.map) {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .map {
    margin: 0 -1px 0 0;
  }

  .checks li {
    grid-template-columns: 4.5rem minmax(0, 2fr) minmax(0, 3fr);
    column-gap: 16px;
  }

  .checks dl {
    grid-column: auto;
    grid-template-columns: 5.5rem minmax(0, 1fr);
  }
}
