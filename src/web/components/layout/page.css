html {
  /* Keeps a focused control clear of the sticky banner and footer. */
  scroll-padding-block: 48px 96px;
}

html:has(dialog[open]) {
  overflow: hidden;
}

.page {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100dvh;
  margin: 0 auto;
  padding-top: var(--safe-top);
}

.page-header {
  display: flex;
  gap: var(--space-xs);
  align-items: center;
  min-height: 56px;
  padding: 0 var(--page-margin);
}

.page-header > .icon-button:first-child {
  margin-left: calc(var(--space-md) * -1);
}

.page-title {
  flex: 1;
  font-size: min(var(--font-size-title), 8vw);
  line-height: var(--line-height-title);
}

.wordmark {
  font: var(--font-size-headline-small) / 1 var(--font-display);
  text-transform: uppercase;
}

.wordmark span {
  color: var(--color-accent-text);
}

.page-banner {
  position: sticky;
  z-index: 3;
  top: 0;
}

.page-banner .notice {
  margin-bottom: var(--space-sm);
  padding-inline: var(--page-margin);
}

.page-content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-xs) var(--page-margin) var(--space-sm);
}

.page-content:last-child {
  padding-bottom: max(var(--space-xl), var(--safe-bottom));
}

.page-footer {
  position: sticky;
  z-index: 2;
  bottom: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--page-margin) max(var(--space-lg), var(--safe-bottom));
  background: var(--color-background);
}

/* With the keyboard up, in landscape or with large text, sticky bars would hide the content. */
@media (max-height: 26em) {
  .page-banner,
  .page-footer {
    position: static;
  }
}

.page-heading {
  display: grid;
  gap: var(--space-xs);
}

.message-page .page-content {
  justify-content: center;
  gap: var(--space-lg);
  padding-bottom: clamp(var(--space-sm), 20vh - 56px, 96px);
}

#app:not(:empty) + .page-skeleton {
  display: none;
}

.page-skeleton-headline {
  width: 70%;
  height: 32px;
}

.page-skeleton-display {
  height: 87px;
}

.page-skeleton-looks {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-sm);
  height: min(20dvh, 148px);
  margin-bottom: var(--space-xxxl);
}

.page-skeleton-control {
  height: var(--size-button);
}
