.refused-shots {
  display: grid;
  gap: var(--space-xs);
  padding: var(--space-md);
  border: var(--size-border) solid var(--color-border);
  background: var(--color-background-elevated);
}

.refused-shot {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm) var(--space-md);
  align-items: center;
  padding: var(--space-sm) 0;
}

.refused-shot + .refused-shot {
  border-top: var(--size-border) solid var(--color-divider);
}

.refused-shot-frame {
  --blur-radius: 2px;

  position: relative;
  width: 42px;
  height: 56px;
}

.refused-shot p {
  flex: 1 7rem;
}

.refused-shot-time {
  display: block;
  color: var(--color-text);
}

.refused-shot .action {
  flex: none;
  padding-inline: var(--space-sm);
}
