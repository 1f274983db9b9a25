.simulator {
  --background: #f3f7fb;
  --surface: #fff;
  --text: #0c2238;
  --text-muted: #48617a;
  --rule: #c5d4e3;
  --accent: #0f4c8f;
  --on-accent: #fff;

  display: flex;
  flex: 1;
  gap: 48px;
  align-items: safe center;
  justify-content: center;
  overflow: auto;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 IBMPlexSans_400Regular,
    system-ui,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  .simulator {
    --background: #07182b;
    --surface: #0d2340;
    --text: #e9f1fa;
    --text-muted: #9fb6ce;
    --rule: #27466b;
    --accent: #8cc4ff;
    --on-accent: #06203d;
  }
}

.simulator iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #10151c;
  border-radius: 28px;
  outline: 1px solid var(--rule);
}

.simulator aside {
  width: 320px;
  border: 1px solid var(--rule);
  background: var(--surface);
}

.simulator header {
  padding: 16px;
  background: #0b3157;
  color: #b9d2ec;
}

.simulator h1 {
  margin: 0;
  color: #fff;
  font-size: 20px;
}

.simulator p {
  margin: 4px 0 0;
}

.simulator h2 {
  width: 100%;
  margin: 0;
  color: var(--text-muted);
  font:
    500 12px IBMPlexMono_500Medium,
    monospace;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.simulator :is([role='radiogroup'], footer) {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding: 12px 16px;
  border-top: 1px solid var(--rule);
}

.simulator :is(label, button) {
  flex: 1;
  padding: 8px 0;
  border: 1px solid #6c87a3;
  border-radius: 2px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: center;
  cursor: pointer;
}

.simulator input {
  position: absolute;
  opacity: 0;
}

.simulator label:has(:checked) {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.simulator label:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
