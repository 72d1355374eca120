.empty-state {
  display: grid;
  gap: var(--space-md);
  max-width: 520px;
  padding: var(--space-lg) 0;
}
