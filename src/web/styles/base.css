/* Element defaults and text roles. The custom properties come from src/shared/tokens.js. */

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--color-background);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  --safe-top: env(safe-area-inset-top, 0px);
  --safe-right: env(safe-area-inset-right, 0px);
  --safe-bottom: env(safe-area-inset-bottom, 0px);
  --safe-left: env(safe-area-inset-left, 0px);
  --page-margin: max(var(--space-page), var(--safe-left), var(--safe-right));
  --easing: cubic-bezier(0.2, 0, 0, 1);

  color: var(--color-text);
  font: var(--font-size-body) / var(--line-height-body) var(--font-text);
  overflow-wrap: anywhere;
}

.dark {
  --glow: 0 0 10px var(--color-text-glow);

  background: radial-gradient(var(--color-background-center), transparent 75%) var(--color-background);
  color: var(--color-text);
}

h1,
h2,
button,
input {
  color: inherit;
  font: inherit;
}

button,
ol,
ul,
dialog {
  padding: 0;
  border: 0;
}

input,
select {
  appearance: none;
}

ol,
ul {
  list-style: none;
}

button {
  background: none;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

button:disabled {
  cursor: default;
}

a {
  color: inherit;
}

img,
canvas {
  display: block;
}

:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}

[tabindex='-1']:focus {
  outline: 0;
}

.headline {
  font: min(var(--font-size-headline), 12vw) / 1.2 var(--font-display);
  text-shadow: var(--glow);
  text-transform: uppercase;
}

.headline-large {
  font-size: min(var(--font-size-headline-large), max(8.5vw, 1.75rem), 12vw);
}

.headline-small {
  font-size: min(var(--font-size-headline-small), 10vw);
}

.label {
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
  letter-spacing: 0.04em;
  line-height: var(--line-height-label);
  text-transform: uppercase;
}

.display-label {
  font: var(--font-size-display-label) / var(--line-height-secondary) var(--font-display);
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.numeral {
  font-family: var(--font-display);
  line-height: 1;
  text-shadow: var(--glow);
  white-space: nowrap;
}

.secondary {
  color: var(--color-text-secondary);
}

.hint {
  color: var(--color-text-secondary);
  font-size: var(--font-size-secondary);
  line-height: var(--line-height-secondary);
}

.truncate {
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.icon {
  flex: none;
  fill: currentcolor;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* A transparent radio input laid over its label, which draws the option. */
.option-input {
  position: absolute;
  z-index: 1;
  inset: 0;
  width: 100%;
  height: 100%;
  cursor: pointer;
  opacity: 0;
}

.option-input:focus-visible + * {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}

.skeleton {
  animation: pulse 900ms ease-in-out infinite alternate;
  background: var(--color-divider);
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  .skeleton {
    animation: none;
  }
}
