@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/bricolage-grotesque-latin-700-normal.woff2');
}

@font-face {
  font-family: 'Nunito Sans';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/nunito-sans-latin-400-normal.woff2');
}

@font-face {
  font-family: 'Nunito Sans';
  font-weight: 800;
  font-display: swap;
  src: url('fonts/nunito-sans-latin-800-normal.woff2');
}

:root {
  --background: #f8f0e3;
  --surface: #fffcf6;
  --text: #2a1a12;
  --text-secondary: #65503f;
  --outline: #2a1a12;
  --field-outline: #927a64;
  --shadow: #2a1a12;
  --illustration-tile: #ffefc7;
  --primary: #f27b3d;
  --primary-strong: #a3400f;
  --on-fill: #2a1a12;
  --timer-muted: #dcefe6;
  --danger: #b92b26;
  --danger-muted: #fce6e2;
  --on-danger: #fffcf6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #18120e;
    --surface: #251c16;
    --text: #f8ede0;
    --text-secondary: #c7b29f;
    --outline: #4a3a2e;
    --field-outline: #8c7663;
    --shadow: transparent;
    --primary: #f78e55;
    --primary-strong: #ffab7d;
    --timer-muted: #1d342c;
    --danger: #ff8178;
    --danger-muted: #421e1b;
    --on-danger: #2a1a12;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:is(input, button):focus-visible {
  outline: 2px solid var(--primary-strong);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 'Nunito Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 20px;
  max-width: 30rem;
  margin: auto;
  padding: 32px 20px;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

header img {
  flex: none;
  padding: 6px;
  border-radius: 22px;
  background: var(--illustration-tile);
}

h1,
h2 {
  font-family: 'Bricolage Grotesque', system-ui, sans-serif;
  line-height: 1.15;
}

h1 {
  font-size: clamp(1.625rem, 9vw, 2.125rem);
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.25rem;
}

ul {
  display: grid;
  gap: 6px;
  padding-left: 20px;
  color: var(--text-secondary);
}

ul + h2 {
  margin-top: 8px;
}

.label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.card {
  display: grid;
  gap: 14px;
  padding: 20px;
  border: 2px solid var(--outline);
  border-radius: 22px;
  background: var(--surface);
}

.step {
  border-radius: 26px;
  outline: none;
  box-shadow: 5px 5px 0 var(--shadow);
}

.step h2 {
  margin-top: -10px;
}

.step[hidden],
.error:empty {
  display: none;
}

#done-step {
  background: var(--timer-muted);
}

.field {
  display: grid;
  gap: 6px;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1.5px solid var(--field-outline);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

#code {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: 0.3em;
  text-align: center;
}

.confirmation {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  cursor: pointer;
}

.confirmation input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--danger);
}

.error {
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--danger-muted);
  color: var(--danger);
}

button {
  min-height: 52px;
  font: inherit;
  font-weight: 800;
  cursor: pointer;
}

.button {
  border: 2px solid var(--outline);
  border-radius: 16px;
  box-shadow: 3px 3px 0 var(--shadow);
  font-size: 1.0625rem;
}

.button:active,
[aria-busy='true'] .button {
  box-shadow: none;
  transform: translate(3px, 3px);
}

[aria-busy='true'] button {
  opacity: 0.7;
  cursor: progress;
}

.primary {
  background: var(--primary);
  color: var(--on-fill);
}

.danger {
  background: var(--danger);
  color: var(--on-danger);
}

.secondary-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  margin-bottom: -12px;
}

.text-button {
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary-strong);
}

.text-button:enabled:is(:hover, :active) {
  text-decoration: underline;
}

.text-button:disabled {
  color: var(--text-secondary);
  font-weight: 400;
  cursor: default;
}
