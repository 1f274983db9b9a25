/* Each cell draws its own right and bottom rule, so any number of cells wraps into a closed grid. */
.title-block {
  display: flex;
  flex-wrap: wrap;
  border: solid var(--rule);
  border-width: 1px 0 0 1px;
  background: var(--surface);
}

.title-block > div {
  flex: 1 1 8.75rem;
  min-width: 0;
  padding: 12px;
  border: solid var(--rule);
  border-width: 0 1px 1px 0;
}

.title-block > .wide {
  flex-basis: 100%;
}

.title-block dt {
  margin-bottom: 4px;
}

.title-block progress {
  margin-top: 8px;
}
