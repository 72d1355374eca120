.button {
  display: flex;
  gap: var(--space-sm);
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: var(--size-button);
  padding: var(--space-sm) var(--space-md);
  border: var(--size-border) solid transparent;
  font-size: var(--font-size-body);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
  transition: background-color var(--duration-color), filter var(--duration-color);
}

.button-primary {
  background: var(--color-accent);
  color: var(--color-accent-foreground);
}

.button-primary:active {
  filter: brightness(0.9);
}

.button-secondary {
  border-color: var(--color-text);
}

.button-plain {
  color: var(--color-text-secondary);
}

.button[aria-disabled='true'] {
  cursor: progress;
}

.button[aria-disabled='true'] .icon {
  animation: pulse 500ms infinite alternate;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  transition: background-color var(--duration-color), color var(--duration-color);
}

.icon-button:disabled,
.icon-button[aria-disabled='true'] {
  color: var(--color-border);
}

.text-button {
  align-self: start;
  min-height: var(--size-touch-target);
  color: var(--color-accent-text);
  font-size: var(--font-size-secondary);
  line-height: var(--line-height-secondary);
  text-align: start;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.button-secondary:active,
.button-plain:active,
.icon-button:enabled:active,
.text-button:active {
  background: var(--color-accent-background);
}
