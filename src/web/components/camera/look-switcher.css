.look-switcher {
  display: flex;
  justify-content: center;
}

.look-switcher-option {
  position: relative;
  display: grid;
  align-items: center;
  min-height: var(--size-touch-target);
  padding: 0 2px;
}

.look-switcher-option span {
  padding: 7px var(--space-md);
  border: var(--size-border) solid transparent;
  color: var(--color-text-secondary);
  font-size: min(var(--font-size-display-label), 5vmin);
  line-height: 1.4;
  transition: all var(--duration-color);
  white-space: nowrap;
}

.look-switcher-option :active + span,
.look-switcher-option :checked + span {
  background: var(--color-accent-background);
  color: var(--color-text);
}

.look-switcher-option :checked + span {
  border-color: var(--color-text);
  text-shadow: var(--glow);
}

.look-switcher-option :disabled + span {
  opacity: 0.4;
}
