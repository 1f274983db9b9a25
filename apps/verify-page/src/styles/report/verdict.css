.verdict {
  border: 1px solid var(--tone);
  border-radius: 2px;
  background: var(--tone-surface);
}

.verdict-outcome {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 8px 12px;
  padding: 16px 16px 8px;
}

.verdict-icon {
  width: 32px;
  height: 32px;
  padding: 5px;
  border-radius: 2px;
  background: var(--tone);
  color: var(--tone-surface);
  stroke-width: 2.25;
}

.verdict h2 {
  color: var(--tone);
}

.verdict-outcome p {
  grid-column: 1 / -1;
  font-size: 1.125rem;
  line-height: 1.4;
  text-wrap: pretty;
}

.verdict-footer {
  display: grid;
  gap: 12px;
  padding: 0 16px 16px;
}

.progress {
  display: flex;
  align-items: center;
  gap: 12px;
  white-space: nowrap;
}

.cautions {
  padding: 0;
  background: var(--surface);
  list-style: none;
}

.cautions li {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-top: 1px solid var(--rule);
}

.cautions svg {
  height: 1.5em;
  color: var(--tone);
}

.cautions .neutral {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.cautions .caution strong {
  color: var(--tone);
}

@media (min-width: 720px) {
  .verdict-outcome {
    align-items: start;
    gap: 4px 24px;
    padding: 24px 24px 8px;
  }

  .verdict-icon {
    grid-row: span 2;
    width: 64px;
    height: 64px;
    padding: 14px;
  }

  .verdict-outcome p {
    grid-column: 2;
    font-size: 1.5rem;
    line-height: 1.35;
  }

  .verdict-footer {
    padding: 0 24px 24px 112px;
  }

  .verdict-footer .button {
    justify-self: start;
  }

  .cautions li {
    gap: 24px;
    padding-inline: 24px;
  }

  .cautions svg {
    width: 64px;
    padding-block: 2px;
  }
}
