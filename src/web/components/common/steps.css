.steps {
  margin-top: var(--space-sm);
  padding: 0 var(--space-md) var(--space-xs);
  border: var(--size-border) solid var(--color-border);
  counter-reset: step;
}

.steps-title {
  width: fit-content;
  margin: calc(var(--line-height-label) / -2) 0 0 calc(var(--space-xs) * -1);
  padding: 0 var(--space-xs);
  background: var(--surface, var(--color-background));
}

.steps-item {
  display: flex;
  gap: var(--space-md);
  align-items: center;
  padding: var(--space-md) 0;
}

.steps-item + .steps-item {
  border-top: var(--size-border) solid var(--color-divider);
}

.steps-item::before {
  flex: none;
  width: 1.55em;
  background: var(--color-background-secondary);
  content: counter(step);
  counter-increment: step;
  font: min(var(--font-size-numeral-small), 8vw) / 1.55 var(--font-display);
  text-align: center;
}
