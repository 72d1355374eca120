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
