#root {
  display: flex;
  flex: 1;
  flex-direction: column;
}

/* With scripting on, this notice appears only if the script never replaces it. */
@media (scripting: enabled) {
  .script-fallback {
    animation: hide 4s;
  }
}

@keyframes hide {
  from,
  to {
    visibility: hidden;
  }
}

.report,
.columns,
.collected-pack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
}

.section-heading,
.status-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
}

.section-heading {
  margin-bottom: -4px;
}

.section-heading + .muted {
  margin-top: -8px;
}

.section-heading a {
  margin-block: -14px;
  padding-block: 14px;
  font-size: 0.875rem;
}

[id] {
  scroll-margin-top: 16px;
}

.status {
  display: inline-flex;
  gap: 4px;
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 600;
}

.status svg,
.with-icon > svg {
  height: 1.5em;
  color: var(--tone);
}

.with-icon {
  display: flex;
  gap: 12px;
}

.notice.with-icon:not(.pass, .caution) {
  border-color: var(--rule);
}

.user-text {
  white-space: pre-line;
}

@media (min-width: 880px) {
  .report,
  .columns,
  .collected-pack {
    gap: 32px;
  }

  .columns:has(> :nth-child(2)) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
