.sheet {
  --surface: var(--color-background-elevated);

  width: 100%;
  max-width: 520px;
  max-height: 92dvh;
  margin: auto auto 0;
  animation: sheet-rise var(--duration-geometry) var(--easing);
  background: var(--surface);
  color: var(--color-text);
  overscroll-behavior: contain;
}

.sheet::backdrop {
  animation: fade-in var(--duration-geometry);
  background: var(--color-backdrop);
}

.sheet-content {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-xl) var(--space-page) max(var(--space-md), var(--safe-bottom));
}

@keyframes sheet-rise {
  from {
    transform: translateY(100%);
  }
}

@media (prefers-reduced-motion: reduce) {
  .sheet {
    animation-name: fade-in;
  }
}
