.downloads a {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 12px 16px;
  text-decoration: none;
}

.downloads a:is(:hover, :active) {
  background: var(--background);
}

.downloads a > span {
  display: grid;
  flex: 1;
}

.drop-zone {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 32px 16px;
  border: 1px dashed var(--rule-strong);
  border-radius: 2px;
  background: var(--surface);
  text-align: center;
}

.drop-zone.active {
  border: 1px solid var(--accent);
  background: color-mix(in srgb, var(--accent) 10%, var(--surface));
}

.drop-zone > svg {
  color: var(--accent);
}

.drop-zone .actions {
  justify-content: center;
  margin-top: 16px;
}

.drop-zone .button {
  position: relative;
  flex-grow: 1;
}

.button:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.sheet > .drop-zone {
  min-height: 320px;
}

.explanation > div {
  flex-basis: 16rem;
  padding: 16px;
}

@media (pointer: coarse) {
  .pointer-only {
    display: none;
  }
}
