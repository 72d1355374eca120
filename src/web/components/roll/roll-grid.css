.roll-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(30%, 150px), 1fr));
  gap: var(--space-xs);
}

.roll-frame {
  position: relative;
  display: grid;
  aspect-ratio: 3 / 4;
}

.roll-frame-unused {
  place-items: center;
  border: var(--size-border) solid var(--color-border);
  color: var(--color-text-secondary);
  font: var(--font-size-numeral-small) var(--font-display);
}

.roll-badge {
  position: absolute;
  bottom: 6px;
  left: 6px;
  display: flex;
  gap: var(--space-xs);
  align-items: center;
  padding: 2px 5px;
  background: var(--color-film);
  color: var(--color-film-foreground);
  font-size: min(var(--font-size-label), 3.6vw);
  line-height: 1.3;
  text-transform: uppercase;
  transition: background-color var(--duration-color);
  white-space: nowrap;
}

.roll-badge-pending {
  background: var(--color-accent);
  color: var(--color-accent-foreground);
}

.roll-badge-refused {
  background: var(--color-error);
  color: var(--color-error-foreground);
}
