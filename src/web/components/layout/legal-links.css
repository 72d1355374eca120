.legal-links {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-lg);
}

.legal-links a {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: var(--size-touch-target);
  min-height: var(--size-touch-target);
  text-underline-offset: 3px;
}

.legal-links a:active {
  color: var(--color-accent-text);
}

.page:not(.message-page) > .page-content > .legal-links {
  margin-top: auto;
}
