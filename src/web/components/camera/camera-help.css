.camera-help .page-content > .icon {
  margin-top: max(0px, min(var(--space-xxl), 100dvh - 720px));
}

/* With a link to copy, the footer is tall enough to cover the steps. */
.camera-help .page-footer:has(.text-field) {
  position: static;
}

/* On a short screen the icon would push Copy link out of view. */
@media (max-height: 720px) {
  .camera-help:has(.text-field) .page-content > .icon {
    display: none;
  }
}
