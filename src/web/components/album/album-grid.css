.album-grid {
  position: relative;
  margin: calc(var(--space-md) * -1) calc(var(--page-margin) * -1) 0;
}

.album-heading,
.album-row {
  position: absolute;
  width: 100%;
  contain: strict;
}

.album-heading {
  display: flex;
  align-items: flex-end;
  padding: 0 var(--page-margin) 6px;
}

.album-row {
  display: grid;
  grid-template-columns: repeat(var(--column-count), 1fr);
  gap: var(--tile-gap);
  padding-bottom: var(--tile-gap);
}
