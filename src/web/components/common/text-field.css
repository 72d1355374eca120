.text-field {
  display: grid;
  gap: var(--space-xs);
}

.text-field input {
  width: 100%;
  min-height: var(--size-button);
  padding: var(--space-sm) var(--space-md);
  border: var(--size-border) solid var(--color-text);
  border-radius: 0;
  background: var(--color-background-elevated);
  caret-color: var(--color-accent);
  /* Safari zooms in on a field whose type is under 16 px. */
  font-size: var(--font-size-title);
  outline-offset: -2px;
  text-overflow: ellipsis;
}

.text-field input[readonly] {
  border-color: var(--color-border);
  color: var(--color-text-secondary);
}

.text-field input[aria-invalid='true'] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}

.text-field .text-field-error {
  color: var(--color-error);
}
