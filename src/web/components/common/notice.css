.notice {
  display: flex;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-md);
  background: var(--color-warning-background);
  color: var(--color-warning-text);
  font-size: var(--font-size-secondary);
  line-height: var(--line-height-secondary);
}

.notice > .icon {
  height: var(--line-height-secondary);
}

.notice-content {
  flex: 1;
}

.notice-error {
  border: var(--size-border) solid;
  background: var(--color-background-elevated);
  color: var(--color-error);
}
