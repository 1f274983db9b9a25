.contents {
  display: flex;
  overflow-x: auto;
  border: solid var(--rule);
  border-width: 1px 0 0 1px;
}

.contents a {
  display: grid;
  flex: 1 0 9.75rem;
  align-content: start;
  gap: 2px;
  min-width: 0;
  padding: 12px;
  border: solid var(--rule);
  border-width: 0 1px 1px 0;
  background: var(--surface);
  text-decoration: none;
  outline-offset: -2px;
}

.contents a:is(:hover, :active) {
  background: var(--background);
}

.contents strong,
.pairs [role='group'] > p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.collected-pack > header,
.collected-pack + .columns {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 2px solid var(--text);
}

.collected-pack h2 {
  margin-bottom: 4px;
  font-size: 1.75rem;
}

.pairs {
  display: grid;
  gap: 16px;
  padding: 0;
  list-style: none;
}

.pairs li {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 1px;
  border: 1px solid var(--rule);
  background: var(--rule);
}

.pairs li > .status-line {
  grid-column: 1 / -1;
  padding: 8px 12px;
  background: var(--background);
}

.pairs [role='group'] {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  background: var(--surface);
}

.pairs [role='group'] > p {
  padding: 8px 12px;
}

.pairs bdi {
  margin-inline-start: 4px;
}

.pairs .card {
  border: 0;
}

@media screen and (max-width: 719px) {
  .pairs .frame {
    aspect-ratio: 1;
  }
}

@media (min-width: 720px), print {
  .contents {
    flex-wrap: wrap;
  }

  .contents a {
    flex-basis: 12.5rem;
  }
}
