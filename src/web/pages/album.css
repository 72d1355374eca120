.page.album {
  max-width: 1200px;
}

.album .page-content {
  padding-top: var(--space-lg);
}

/* Sticky in short viewports too, because the end of the album can be thousands of rows away. */
.album .page-footer {
  position: sticky;
}

.album .page-footer .button {
  max-width: 520px;
  margin: 0 auto;
}

.album-skeleton {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(32%, 160px), 1fr));
  gap: 2px;
  margin: var(--space-xl) calc(var(--page-margin) * -1) 0;
}

.album-skeleton .skeleton {
  aspect-ratio: 3 / 4;
}

.album .page-content > .action-row {
  max-width: 520px;
}
