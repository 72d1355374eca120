.roll-summary {
  display: flex;
  gap: var(--space-md);
  align-items: center;
}

.roll-summary .numeral {
  font-size: min(var(--font-size-numeral-large), 14.2vw);
}
