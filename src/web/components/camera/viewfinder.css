.viewfinder {
  position: relative;
  /* Safari 15 has no container units. */
  width: 100%;
  width: min(100cqw, 100cqh * 3 / 4);
  max-height: 100%;
  aspect-ratio: 3 / 4;
  background: var(--color-film-frame);
}

.viewfinder-landscape {
  width: min(100cqw, 100cqh * 4 / 3);
  aspect-ratio: 4 / 3;
}

.viewfinder-layer {
  position: absolute;
  inset: 0;
}

.viewfinder-status {
  display: grid;
  place-items: center;
  animation: fade-in var(--duration-color);
  background: var(--color-film-frame);
  text-align: center;
}

.viewfinder-blink {
  animation: viewfinder-blink var(--duration-geometry) ease-out;
  background: var(--color-background);
  opacity: 0;
}

.viewfinder .icon-button {
  position: absolute;
  top: var(--space-sm);
  right: var(--space-sm);
  background: var(--color-backdrop);
}

.viewfinder .icon-button[aria-pressed='true'] {
  background: var(--color-accent);
  color: var(--color-accent-foreground);
}

@keyframes viewfinder-blink {
  0%,
  30% {
    opacity: 1;
  }
}
