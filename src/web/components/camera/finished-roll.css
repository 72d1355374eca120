.finished-roll {
  --blur-radius: 24px;

  position: absolute;
  inset: 0;
  animation: fade-in 600ms;
}

.finished-roll .blurred-image {
  opacity: 0.16;
}

.finished-roll-message {
  position: absolute;
  inset: 0;
  display: grid;
  gap: var(--space-md);
  align-content: center;
  align-content: safe center;
  max-width: 400px;
  margin: auto;
  padding: var(--space-lg) var(--space-xxl);
  overflow-y: auto;
  text-align: center;
}
