.camera {
  --shutter-size: 78px;

  position: fixed;
  inset: 0;
  display: grid;
  grid-template: 'header' auto 'stage' minmax(0, 1fr) 'controls' auto / minmax(0, 1fr);
  padding: var(--safe-top) var(--safe-right) var(--safe-bottom) var(--safe-left);
  overflow: hidden;
  /* Allows pinch zoom, and neither double-tap zoom nor pull to refresh. */
  touch-action: pinch-zoom;
  user-select: none;
}

.camera-header,
.camera-controls {
  width: 100%;
  max-width: 560px;
  margin: 0 auto;
}

.camera-header {
  display: flex;
  grid-area: header;
  gap: var(--space-md);
  align-items: center;
  justify-content: space-between;
  min-height: var(--size-touch-target);
  padding: 0 var(--space-page);
}

.camera-uploads {
  display: flex;
  flex: none;
  gap: 6px;
  align-items: center;
}

.camera-stage {
  position: relative;
  display: flex;
  grid-area: stage;
  align-items: center;
  justify-content: center;
  container-type: size;
}

.camera-notices {
  position: absolute;
  inset: auto 0 var(--space-sm);
  display: grid;
  gap: var(--space-xs);
  width: calc(100% - var(--space-lg));
  margin: auto;
  /* Under a fully opaque layer, Chromium's software compositor drops a mirrored band of canvas. */
  opacity: 0.97;
}

/* Keeps the notices inside a viewfinder that does not fill the stage. */
@supports (container-type: size) {
  .camera-notices {
    bottom: calc(max(0px, 100cqh - 100cqw * 4 / 3) / 2 + var(--space-sm));
    width: calc(min(100cqw, max(100cqh * 3 / 4, 340px)) - var(--space-lg));
  }
}

.camera-notices .notice {
  font-size: min(var(--font-size-secondary), 5vmin);
  line-height: 1.45;
}

.camera-notices-dismissible {
  display: flex;
  align-items: center;
  animation: fade-in var(--duration-geometry);
  background: var(--color-warning-background);
}

.camera-notices-dismissible .notice {
  flex: 1;
  padding-right: 0;
}

.camera-notices-connection:empty {
  display: none;
}

/* On a good network an upload is over before this shows. */
.camera-notices-connection {
  animation: fade-in var(--duration-geometry) 1.5s backwards;
}

.camera-controls {
  display: grid;
  grid-area: controls;
  grid-template: 'gauge gauge gauge' 'looks looks looks' 'counter shutter buttons' / 1fr auto 1fr;
  gap: var(--space-xs) 0;
  align-items: center;
  padding: var(--space-md) var(--space-page);
}

.camera-controls .shot-gauge {
  grid-area: gauge;
}

.camera-controls .look-switcher {
  grid-area: looks;
}

.camera-controls .shot-counter {
  grid-area: counter;
}

.camera-buttons {
  display: flex;
  grid-area: buttons;
  gap: min(var(--space-sm), 1.5vw);
  align-items: center;
  justify-content: flex-end;
}

.shutter {
  position: relative;
  grid-area: shutter;
  width: var(--shutter-size);
  height: var(--shutter-size);
  border: 2px solid var(--color-border);
  border-radius: 50%;
  transition: border-color var(--duration-color), box-shadow var(--duration-color);
}

.shutter::before {
  position: absolute;
  inset: 5px;
  border-radius: 50%;
  background: var(--color-divider);
  content: '';
  transition: background-color var(--duration-color), transform var(--duration-color);
}

.shutter-ready {
  border-color: var(--color-text);
  box-shadow: 0 0 18px var(--color-border);
}

.shutter-ready::before {
  background: var(--color-accent);
}

.shutter-ready:active::before {
  background: var(--color-text);
  transform: scale(0.88);
  transition-duration: 0s;
}

.camera-screen-flash {
  position: absolute;
  z-index: 2;
  inset: 0;
  background: var(--color-screen-flash);
}

@media (orientation: portrait) and (min-height: 740px) {
  .camera-controls {
    row-gap: var(--space-sm);
    padding-bottom: var(--space-xl);
  }
}

@media (orientation: landscape) {
  .camera {
    grid-template: 'stage header' auto 'stage controls' minmax(0, 1fr) / minmax(0, 1fr) min(290px, 48vw);
  }

  /* The shutter moves to the edge, under the right thumb. */
  .camera-controls {
    grid-template: 'gauge gauge' auto 'looks looks' auto 'counter shutter' 1fr 'buttons buttons' auto / 1fr auto;
    padding-top: 0;
  }

  .camera-buttons {
    flex-direction: row-reverse;
  }

  .camera-buttons .roll-button {
    margin-right: auto;
  }

  .camera-buttons .icon-button {
    width: var(--shutter-size);
  }
}

@media (prefers-reduced-motion: reduce) {
  .shutter-ready:active::before {
    transform: none;
  }
}
