.shot-counter .numeral {
  /* Clips the rolling digits above and below, and leaves the glow at the sides. */
  clip-path: inset(0 -12px);
  font-size: min(var(--font-size-numeral), 52px);
}

.shot-counter .display-label {
  font-size: min(var(--font-size-display-label), 3.8vw, 16px);
  line-height: 1.4;
  white-space: nowrap;
}

.shot-counter-digit {
  position: relative;
  display: inline-block;
}

.shot-counter-digit[data-previous] {
  animation: shot-counter-roll var(--duration-geometry) var(--easing);
}

.shot-counter-digit[data-previous]::after {
  position: absolute;
  top: 100%;
  left: 0;
  animation: shot-counter-exit var(--duration-geometry);
  content: attr(data-previous);
  visibility: hidden;
}

.shot-gauge {
  display: flex;
  gap: 2px;
  height: 10px;
}

.shot-gauge span {
  flex: 1;
  background: var(--color-divider);
  transition: background-color var(--duration-geometry), box-shadow var(--duration-geometry);
}

.shot-gauge .shot-gauge-lit {
  background: var(--color-text);
  box-shadow: 0 0 5px var(--color-text-glow);
}

@keyframes shot-counter-roll {
  from {
    transform: translateY(-100%);
  }
}

@keyframes shot-counter-exit {
  from {
    visibility: visible;
  }
}

@media (prefers-reduced-motion: reduce) {
  .shot-counter-digit[data-previous] {
    animation-name: fade-in;
  }
}
