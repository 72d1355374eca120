.album-tabs {
  display: flex;
  max-width: 520px;
}

.album-tab {
  position: relative;
  display: grid;
  flex: 1;
}

.album-tab span {
  display: grid;
  place-items: center;
  min-height: var(--size-touch-target);
  padding: var(--space-xs);
  border: var(--size-border) solid var(--color-border);
  font-size: var(--font-size-secondary);
  font-weight: 600;
  line-height: var(--line-height-secondary);
  text-align: center;
  text-transform: uppercase;
  transition: background-color var(--duration-color), color var(--duration-color);
}

.album-tab :active + span {
  background: var(--color-accent-background);
}

.album-tab :checked + span {
  border-color: var(--color-text);
  background: var(--color-text);
  color: var(--color-background);
}
