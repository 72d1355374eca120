/* The samples take the height that the rest of the form leaves, up to a 3:4 frame. */
.look-picker {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-sm);
  max-height: calc(min(38vw, 200px) + var(--line-height-label) + 6px);
  margin-top: var(--space-xs);
}

.look-picker-option {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.look-picker-description {
  align-self: center;
  padding: 0 0 var(--line-height-label) var(--space-xs);
}

.look-picker-description:nth-child(2) {
  grid-column: span 2;
}

.look-picker-sample {
  position: relative;
  flex: 1;
  min-height: clamp(var(--size-touch-target), 20vh - 48px, 72px);
  background: var(--color-divider);
  outline: 2px solid transparent;
  outline-offset: 2px;
  transition: outline-color var(--duration-color), opacity var(--duration-color);
}

.look-picker-sample img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.option-input:checked:not(:focus-visible) + .look-picker-sample {
  outline-color: var(--color-accent);
}

.option-input:active + .look-picker-sample {
  opacity: 0.8;
}

.look-picker-option .option-input:checked ~ .label {
  color: var(--color-text);
}
