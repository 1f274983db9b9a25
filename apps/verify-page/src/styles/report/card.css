.card {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  height: 100%;
  border: 1px solid var(--rule);
  background: var(--surface);
}

.card:is(.file_changed, .record_changed) {
  position: relative;
  z-index: 1;
  border-color: var(--fail);
  background: var(--fail-surface);
}

/* Evidence is never cropped, so a picture of another shape lies on a mat. */
.frame {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 4 / 3;
  overflow: hidden;
  background: color-mix(in srgb, var(--rule) 35%, var(--background));
}

.frame.video {
  background: var(--band);
}

:is(.frame, .stage) :is(img, video, .preview, .placeholder),
.frame > button {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.original.loading {
  visibility: hidden;
}

.frame > button {
  border: 0;
  background: none;
  cursor: zoom-in;
}

.frame.video > button {
  cursor: pointer;
}

.frame > button:is(:hover, :active, :focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 3px var(--surface);
}

.badge,
.play {
  background: var(--band);
  color: #ffffff;
  font: 500 0.75rem/1.35 var(--mono);
}

.badge {
  position: absolute;
  top: 0;
  left: 0;
  padding: 2px 6px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.play {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border: 1px solid #ffffff;
  border-radius: 2px;
}

.placeholder {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding: 8px;
  color: var(--text-muted);
  font-size: 0.875rem;
  line-height: 1.2;
  text-align: center;
}

.capture-facts {
  padding: 12px;
}

.capture-facts > :is(.status-line, .user-text) {
  margin-bottom: 4px;
}

.phrase {
  display: inline-block;
}

.time-note {
  color: var(--caution);
  font-size: 0.875rem;
}

.capture-actions {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  font-size: 0.875rem;
}

/* The padding makes a 48 px target without adding to the card's height. */
.capture-actions > * {
  position: relative;
  margin-block: -10px -14px;
  padding: 14px 0;
  border: 0;
  background: none;
  color: var(--accent);
  text-decoration: underline;
  text-underline-offset: 3px;
  cursor: pointer;
}

.capture-actions:has(button) > * {
  margin-block: 0;
}
