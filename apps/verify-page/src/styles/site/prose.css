.prose {
  line-height: 1.6;
}

.prose > * + * {
  margin-block: 16px 0;
}

.prose > * + h2 {
  margin-top: 40px;
  padding-top: 16px;
  border-top: 1px solid var(--rule);
}

.prose > * + h3 {
  margin-top: 28px;
}

.prose :is(ul, ol) {
  padding-inline-start: 28px;
}

.prose li + li,
.prose li > :is(ul, ol) {
  margin-top: 4px;
}

.prose pre {
  padding: 12px 16px;
  border: 1px solid var(--rule);
  background: var(--surface);
  white-space: pre-wrap;
}

.prose pre code {
  font: inherit;
}

.prose table {
  font-size: 0.875rem;
}

.prose blockquote {
  margin-inline: 0;
  padding-inline-start: 16px;
  border-inline-start: 1px solid var(--rule-strong);
}

@media (max-width: 719px) {
  .prose > table {
    overflow-wrap: anywhere;
  }
}
