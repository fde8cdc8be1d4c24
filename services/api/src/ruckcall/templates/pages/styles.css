:root {
  color-scheme: light dark;
  --background: #f4f6f9;
  --surface: #ffffff;
  --muted-surface: #e9edf2;
  --text: #0e1311;
  --secondary-text: #565c66;
  --primary: #1b6329;
  --on-primary: #ffffff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1110;
    --surface: #181e1c;
    --muted-surface: #262e2b;
    --text: #f2f5f3;
    --secondary-text: #a5aea9;
    --primary: #6cc25d;
    --on-primary: #07210b;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
header, h1 { font: italic 700 26px/1.15 'Avenir Next Condensed', sans-serif-condensed, 'Arial Narrow', sans-serif; text-transform: uppercase; }
header {
  display: flex; align-items: center; justify-content: center; gap: 8px; padding: 40px 16px 72px; color: #ffffff; font-size: 34px;
  background: repeating-linear-gradient(98deg, #ffffff0a 0 44px, #ffffff00 44px 88px), linear-gradient(135deg, #1f6e2c, #0f4318);
}
main { display: grid; gap: 16px; width: min(100% - 32px, 440px); margin: -40px auto 32px; padding: 20px; border-radius: 14px; background: var(--surface); }
h2 { font-size: 16px; }
form { display: grid; gap: 8px; }
form.child { padding-top: 16px; border-top: 1px solid var(--muted-surface); }
code { padding: 12px; border-radius: 8px; background: var(--muted-surface); font-size: 13px; -webkit-user-select: all; user-select: all; }
.caption { color: var(--secondary-text); font-size: 14px; }
.buttons { display: flex; gap: 12px; }
.button {
  flex: 1 1 auto; min-height: 48px; padding: 12px; border: 0; border-radius: 24px; background: var(--primary); color: var(--on-primary);
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button[aria-pressed='false'] { background: var(--muted-surface); color: var(--text); }
.button:active { opacity: 0.7; }
