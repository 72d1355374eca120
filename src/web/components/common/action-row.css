.action-row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.action {
  display: flex;
  flex: auto;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-height: var(--size-touch-target);
  padding: var(--space-xs);
  border: var(--size-border) solid var(--color-border);
  font-size: var(--font-size-label);
  line-height: var(--line-height-label);
  text-decoration: none;
  text-transform: uppercase;
  transition: background-color var(--duration-color);
}

.action:active {
  background: var(--color-accent-background);
}

.action.action-primary {
  flex-grow: 4;
  border-color: var(--color-accent);
  background: var(--color-accent);
  color: var(--color-accent-foreground);
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.action-primary:active {
  filter: brightness(0.9);
}

.action[aria-disabled='true'] .icon {
  animation: pulse 500ms infinite alternate;
}
