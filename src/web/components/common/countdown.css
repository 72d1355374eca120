.countdown {
  display: grid;
  gap: var(--space-sm);
}

.countdown-label {
  display: flex;
  gap: var(--space-sm);
  align-items: center;
  justify-content: space-between;
}

.countdown-time {
  /* The upper bound fits nine characters in the narrowest panel. */
  font-size: min(var(--font-size-numeral-large), 13.4vw, 80px);
}
