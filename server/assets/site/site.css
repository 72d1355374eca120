/* The colour variables are declared by src/pages/site-layout.js. */

@font-face { font-family: 'Commit Mono'; src: url(commit-mono-400.woff); font-display: swap; }
@font-face { font-family: 'Commit Mono'; src: url(commit-mono-600.woff); font-display: swap; font-weight: 600; }
@font-face { font-family: 'Departure Mono'; src: url(departure-mono.woff); font-display: swap; }

* { box-sizing: border-box; }
[hidden] { display: none; }

body {
  display: flex;
  flex-direction: column;
  max-width: 42.5rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 20px;
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.5 'Commit Mono', ui-monospace, monospace;
  overflow-wrap: break-word;
}

main { flex: 1; padding-bottom: 48px; }
header { padding: 16px 0; }
a { color: var(--accentText); text-underline-offset: 3px; }
:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
p, ul { margin: 0 0 16px; }
ul { padding-left: 20px; list-style: square; }
li { margin-bottom: 8px; }
strong { font-weight: 600; }

h1, .wordmark, .steps li::before, .display {
  font-family: 'Departure Mono', ui-monospace, monospace;
  font-weight: 400;
  text-transform: uppercase;
}

h1 { margin: 24px 0 16px; font-size: min(2.0625rem, 12vw); line-height: 1.2; }
h2 { margin: 32px 0 12px; padding-top: 24px; border-top: 1px solid var(--border); font-size: 1.0625rem; font-weight: 600; }
.lead { color: var(--textSecondary); }

.wordmark { display: inline-block; color: inherit; font-size: 1.375rem; line-height: 44px; text-decoration: none; }
.wordmark span { color: var(--accentText); }

footer { display: flex; flex-wrap: wrap; gap: 0 24px; padding: 8px 0 24px; border-top: 1px solid var(--border); }
footer a { color: var(--textSecondary); font-size: 0.8125rem; line-height: 44px; }

.film {
  --sprockets: repeating-linear-gradient(90deg, transparent 0 8px, var(--background) 8px 18px);
  display: flex;
  gap: 6px;
  margin: 16px -32px 40px;
  padding: 24px 6px;
  background: var(--sprockets) 0 8px / 100% 8px no-repeat, var(--sprockets) 0 calc(100% - 8px) / 100% 8px no-repeat, var(--film);
  rotate: -3deg;
}
/* On a phone the strip runs off both edges of the screen. */
@media (max-width: 45rem) {
  main, .film-window { margin: 0 -20px; padding-inline: 20px; }
  .film-window { overflow-x: clip; }
}
.film div { flex: 1; aspect-ratio: 3 / 4; overflow: hidden; background: var(--filmFrame); }
.film img { display: block; width: 100%; height: auto; }
.film .blurred { filter: blur(10px); scale: 1.25; }

.steps { margin: 0; padding: 0; list-style: none; counter-reset: step; }
.steps li { display: flex; gap: 16px; align-items: center; margin-bottom: 16px; counter-increment: step; }
.steps li::before { content: counter(step); flex: none; width: 2em; background: var(--backgroundSecondary); font-size: min(1.375rem, 7vw); line-height: 2; text-align: center; }

.display { margin: 24px 0; padding: 20px; background: var(--display); color: var(--displayText); font-size: 0.8125rem; }
.display strong { display: block; font-size: min(2.0625rem, 12vw); font-weight: 400; text-shadow: 0 0 12px var(--accent); }

form { max-width: 26rem; margin: 24px 0 16px; }
label { display: block; margin-bottom: 8px; color: var(--textSecondary); font-size: 0.6875rem; letter-spacing: 0.06em; text-transform: uppercase; }
input, button, .button { display: block; width: 100%; min-height: 50px; padding: 13px 16px; border: 1px solid var(--text); border-radius: 0; font: inherit; }
input { margin-bottom: 12px; background: var(--paper); color: inherit; font-size: 1.0625rem; }

button, .button {
  border-color: transparent;
  background: var(--accent);
  color: var(--accentForeground);
  font-weight: 600;
  letter-spacing: 0.04em;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
  cursor: pointer;
}
.button { max-width: 26rem; margin-top: 24px; }
button:active, button:disabled, .button:active { opacity: 0.7; }
button.destructive { background: var(--error); color: var(--paper); }
.form-link { display: inline-block; font-size: 0.8125rem; line-height: 44px; }
[role='alert'] { color: var(--error); }
[role='alert']:empty { margin: 0; }
.hint, [role='alert'] { margin: -4px 0 12px; font-size: 0.8125rem; }
.hint { color: var(--textSecondary); }
