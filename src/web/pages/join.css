.join-links {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-md);
  justify-content: space-between;
  margin: auto 0 calc(var(--space-sm) * -1);
}

.join-links .legal-links {
  gap: 0 var(--space-sm);
}

.join-links .legal-links,
.join-links .text-button {
  font-size: var(--font-size-label);
}

.join .page-content > .hint {
  margin-bottom: calc(var(--space-md) * -1);
}

/* Text that scrolls under the footer fades out, so that no line is cut in half. */
.join .page-footer::before {
  position: absolute;
  inset: auto 0 100%;
  height: var(--space-md);
  background: linear-gradient(transparent, var(--color-background) 50%);
  content: '';
  pointer-events: none;
}
