button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid var(--rule-strong);
  border-radius: 2px;
  background: var(--surface);
  color: var(--accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}

.button:hover {
  box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 8%, transparent);
}

.button:active {
  box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 18%, transparent);
}

.button:disabled {
  box-shadow: none;
  opacity: 0.5;
  cursor: default;
}

.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.button.danger {
  border-color: var(--fail);
  color: var(--fail);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

@media (max-width: 479px) {
  .actions > .primary {
    flex-basis: 100%;
  }
}

.field {
  display: grid;
  gap: 4px;
}

.field :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--rule-strong);
  border-radius: 2px;
  background: var(--surface);
}

.field [aria-invalid='true'] {
  border-color: var(--fail);
}

.field-error {
  color: var(--fail);
  font-size: 0.875rem;
}

input {
  accent-color: var(--accent);
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  border: 0;
  background: var(--rule);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--rule);
}

progress::-webkit-progress-value {
  background: var(--accent);
}

progress::-moz-progress-bar {
  background: var(--accent);
}
