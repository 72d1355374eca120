.photo-tile {
  position: relative;
  background: var(--color-divider);
}

/* A row clips what lies outside it, so the focus ring is drawn inside the tile. */
.photo-tile:focus-visible {
  outline: none;
}

.photo-tile:focus-visible::after {
  position: absolute;
  inset: 0;
  border: 3px solid var(--color-accent);
  content: '';
}

.photo-tile img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  opacity: 0;
  transition: opacity var(--duration-color);
}

.photo-tile-loaded img {
  opacity: 1;
}

.photo-tile-loaded:active img {
  opacity: 0.75;
}

.photo-tile-cover {
  position: absolute;
  inset: 0;
  animation: photo-reveal 700ms ease-in-out both paused;
}

/* The blur stays until there is a sharp image beneath it. */
.photo-tile-loaded .photo-tile-cover {
  animation-play-state: running;
}

@keyframes photo-reveal {
  35% {
    filter: brightness(1.35) saturate(1.2);
    opacity: 1;
  }

  to {
    opacity: 0;
  }
}

@keyframes photo-reveal-fade {
  to {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  .photo-tile-cover {
    animation-name: photo-reveal-fade;
  }
}
