.roll-button {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-touch-target);
  height: 58px;
  border: var(--size-border) solid var(--color-text);
  background: var(--color-film-frame);
  transition: opacity var(--duration-color);
}

.roll-button:active {
  opacity: 0.7;
}

.roll-button-frame {
  --blur-radius: 2px;

  position: absolute;
  z-index: 1;
  inset: 0;
}

.roll-button-drop {
  animation: roll-button-drop 460ms cubic-bezier(0.5, 0, 0.2, 1);
}

@keyframes roll-button-drop {
  from {
    opacity: 0;
    transform: translate(-22vw, -28vh) scale(3.2) rotate(-5deg);
  }

  25% {
    opacity: 1;
  }
}

@media (prefers-reduced-motion: reduce) {
  .roll-button-drop {
    animation-name: fade-in;
  }
}
