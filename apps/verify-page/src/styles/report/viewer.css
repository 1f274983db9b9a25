/* The viewer is dark in both themes. */
.viewer[open] {
  --text-muted: #9fb6ce;
  --rule: #27466b;
  --accent: #8cc4ff;
  --pass: #6fdb9d;
  --caution: #ffcb66;
  --fail: #ff9d94;
  display: grid;
  grid-template: auto minmax(40%, 1fr) auto / minmax(0, 1fr);
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: #07182b;
  color: #e9f1fa;
  color-scheme: dark;
}

html:has(.viewer) {
  overflow: hidden;
}

.viewer-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 4px;
  white-space: nowrap;
}

.viewer-bar strong {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  padding: 0;
  border: 0;
  background: #07182b;
  outline-offset: -2px;
  cursor: pointer;
}

.icon-button:is(:hover, :active) {
  background: var(--rule);
}

.stage {
  position: relative;
  overflow: hidden;
  background: #020a14;
}

.zoom-content {
  position: relative;
  height: 100%;
}

.zoom-buttons {
  position: absolute;
  right: 8px;
  bottom: 8px;
  display: flex;
  gap: 1px;
  border: 1px solid var(--rule);
  background: var(--rule);
}

.viewer .capture-facts {
  padding: 16px;
}

@media (min-aspect-ratio: 4 / 3) and (min-width: 560px) {
  .viewer[open] {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) min(340px, 34%);
  }

  .viewer-bar {
    grid-column: 1 / -1;
    border-bottom: 1px solid var(--rule);
  }
}
