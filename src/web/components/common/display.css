.display {
  position: relative;
  padding: var(--space-lg);
}

/* Scan lines. */
.display::after {
  position: absolute;
  inset: 0;
  background: repeating-linear-gradient(transparent 0 2px, var(--color-background) 2px 3px);
  content: '';
  opacity: 0.16;
  pointer-events: none;
}
