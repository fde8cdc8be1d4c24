:root {
  color-scheme: light dark;
  --background: #f4f6f9;
  --surface: #ffffff;
  --muted-surface: #e9edf2;
  --success-surface: #e4f3e1;
  --border: #e3e8ef;
  --text: #0e1311;
  --secondary-text: #565c66;
  --primary: #1b6329;
  --on-primary: #ffffff;
  --danger: #c21f1f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1110;
    --surface: #181e1c;
    --muted-surface: #262e2b;
    --success-surface: #17301a;
    --border: #2a322f;
    --text: #f2f5f3;
    --secondary-text: #a5aea9;
    --primary: #6cc25d;
    --on-primary: #07210b;
    --danger: #ff8a80;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 'Work Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
h1,
.headline,
.avatar {
  font:
    italic 700 1.75rem/1.05 'Barlow Condensed',
    sans-serif;
  text-transform: uppercase;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 14px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  color: var(--primary);
}

main {
  width: min(100% - 32px, 440px);
  margin: 16px auto;
  overflow: hidden;
  border-radius: 14px;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--border);
}

footer {
  padding: 0 16px 32px;
  text-align: center;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

form {
  display: grid;
  gap: 12px;
}

code {
  padding: 12px;
  border-radius: 10px;
  background: var(--muted-surface);
  font-size: 0.8125rem;
  word-break: break-all;
  -webkit-user-select: all;
  user-select: all;
}

svg {
  flex: none;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.logo {
  width: 28px;
  height: 28px;
  stroke: var(--surface);
}

.icon {
  width: 1.125em;
  height: 1.125em;
  stroke: currentColor;
  stroke-width: 1.75;
}

.caption {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.hero {
  display: grid;
  gap: 4px;
  padding: 20px 16px;
  background:
    repeating-linear-gradient(98deg, #ffffff0a 0 44px, #ffffff00 44px 88px),
    linear-gradient(135deg, #1f6e2c, #0f4318);
  color: #d2ebcc;
  font-size: 0.875rem;
}

.overline {
  margin-bottom: 8px;
  font-size: 1rem;
  letter-spacing: 0.06em;
}

.headline {
  color: #ffffff;
  font-size: clamp(1.75rem, 10vw, 2.5rem);
}

.content {
  display: grid;
  gap: 16px;
  padding: 16px;
}

.message {
  padding-block: 32px;
  text-align: center;
}

.message p {
  color: var(--secondary-text);
}

.illustration,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  background: var(--muted-surface);
  color: var(--secondary-text);
}

.illustration {
  width: 72px;
  height: 72px;
  margin: auto;
  font-size: 32px;
}

.illustration.success {
  background: var(--success-surface);
  color: var(--primary);
}

.avatar {
  width: 2.5rem;
  height: 2.5rem;
  font-size: 1rem;
}

.child {
  padding-bottom: 16px;
  border-bottom: 1px solid var(--border);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.buttons .button {
  flex: 1;
  white-space: nowrap;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: 48px;
  padding: 12px;
  border: 0;
  border-radius: 24px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button[value='no'] {
  background: var(--danger);
  color: var(--surface);
}

.button[aria-pressed='false'] {
  background: var(--muted-surface);
  color: var(--text);
}

.button:active {
  opacity: 0.7;
}

.button:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
