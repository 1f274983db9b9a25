/* A tone sets the two colours that notices, tags and statuses draw with. */
.notice,
.tag,
.neutral {
  --tone: var(--text-muted);
  --tone-surface: var(--surface);
}

.pass {
  --tone: var(--pass);
  --tone-surface: var(--pass-surface);
}

.caution {
  --tone: var(--caution);
  --tone-surface: var(--caution-surface);
}

.fail {
  --tone: var(--fail);
  --tone-surface: var(--fail-surface);
}

.notice {
  padding: 12px 16px;
  border: 1px solid var(--tone);
  border-radius: 2px;
  background: var(--tone-surface);
}

.notice:is(.pass, .caution, .fail) strong {
  color: var(--tone);
}

.tag {
  display: inline-block;
  padding: 2px 8px;
  border: 1px solid var(--tone);
  border-radius: 2px;
  background: var(--tone-surface);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
}
