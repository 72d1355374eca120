.viewer {
  display: grid;
  grid-template: 'header' auto 'slides' minmax(0, 1fr) 'footer' auto / minmax(0, 1fr);
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: var(--safe-top) var(--safe-right) var(--safe-bottom) var(--safe-left);
  animation: fade-in var(--duration-color);
  overscroll-behavior: contain;
}

.viewer-header {
  display: flex;
  grid-area: header;
  align-items: center;
  padding: var(--space-xs);
}

.viewer-position {
  flex: 1;
  font-size: min(var(--font-size-display-label), 5vmin);
  white-space: nowrap;
}

.viewer-slides {
  position: relative;
  grid-area: slides;
  overflow: auto hidden;
  outline-offset: -2px;
  overscroll-behavior: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.viewer-slides-extent {
  height: 1px;
}

.viewer-slide,
.viewer-slide > * {
  position: absolute;
  top: 0;
  width: 100%;
  height: 100%;
}

.viewer-slide {
  background: center / contain no-repeat;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}

.viewer-slide > * {
  object-fit: contain;
}

.viewer-footer {
  display: grid;
  grid-area: footer;
  gap: var(--space-md);
  align-content: end;
  width: 100%;
  max-width: 560px;
  margin: 0 auto;
  padding: var(--space-md) var(--space-page) var(--space-lg);
}

.viewer-caption {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-md);
  align-items: center;
}

/* With large text the look drops below the name, which would otherwise break inside a word. */
.viewer-caption > div {
  flex: 1 9rem;
}

.viewer-look {
  flex: none;
  padding: 2px var(--space-sm);
  border: var(--size-border) solid var(--color-border);
}

@media (orientation: landscape) and (max-height: 500px) {
  .viewer {
    grid-template: 'slides header' auto 'slides footer' minmax(0, 1fr) / minmax(0, 1fr) 260px;
  }
}
