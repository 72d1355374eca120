.hour-picker {
  position: fixed;
  z-index: 2;
  bottom: max(var(--space-lg), var(--safe-bottom));
  left: 50%;
  border: var(--size-border) solid var(--color-border);
  transform: translateX(-50%);
}

.album:has(.page-footer) .hour-picker {
  margin-bottom: calc(var(--size-button) + var(--space-lg));
}

/* Leaves the last row clear of the picker. */
.album:has(.hour-picker) .page-content {
  padding-bottom: calc(var(--size-touch-target) + var(--space-xxl) + var(--safe-bottom));
}

.hour-picker select {
  /* Safari zooms in on a control whose type is under 16 px. */
  font-size: var(--font-size-title);
}

.hour-picker span {
  display: flex;
  gap: var(--space-sm);
  align-items: center;
  min-height: var(--size-touch-target);
  padding: 0 var(--space-md);
  font-size: min(var(--font-size-display-label), 5vmin);
  white-space: nowrap;
}
