export const STYLESHEET = `
@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(inter-400.ttf); }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url(inter-600.ttf); }

:root {
  color-scheme: light dark;
  --page: #ffffff; --surface: #f7f6f4; --tint: #fff2e9; --outline: #948e88;
  --text: #1c1917; --muted: #66625e; --danger: #b42318;
  --accent: #b8480f; --on-accent: #ffffff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #161412; --surface: #211e1b; --tint: #3a2415; --outline: #756f69;
    --text: #f5f2ee; --muted: #aba59f; --danger: #ff9489;
    --accent: #ff9f5c; --on-accent: #26140a;
  }
}

* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
body {
  display: grid; gap: 24px; max-width: 440px; margin: 0 auto; padding: 24px 20px;
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.45 Inter, system-ui, sans-serif;
}
header { display: flex; align-items: center; gap: 12px; font-size: 0.9375rem; font-weight: 600; }
header svg {
  flex: none; width: 48px; height: 48px; padding: 12px; border-radius: 50%;
  background: var(--tint); fill: none; stroke: var(--accent); overflow: visible;
  stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
}
main { display: grid; gap: 12px; }
form { display: grid; gap: 8px; }
h1 { font-size: 1.375rem; line-height: 1.25; font-weight: 600; }
p { color: var(--muted); font-size: 0.9375rem; }
a { color: var(--accent); }
label { margin-top: 12px; font-size: 0.8125rem; font-weight: 600; }
input {
  width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid var(--outline);
  border-radius: 12px; background: var(--surface); color: inherit; font: inherit;
}
input:focus-visible { outline-offset: -1px; }
input[aria-invalid='true'] { border-color: var(--danger); outline-color: var(--danger); }
input[name='code'] { font-size: 1.375rem; font-weight: 600; letter-spacing: 0.3em; }
button, .button {
  display: grid; place-items: center; min-height: 50px; padding: 8px 16px; border: 0;
  border-radius: 12px; font: inherit; font-weight: 600; text-align: center;
  text-decoration: none; cursor: pointer;
}
button:active, .button:active { opacity: 0.8; }
.primary { margin-top: 8px; background: var(--accent); color: var(--on-accent); }
.secondary { background: var(--tint); color: var(--accent); }
.address { color: var(--text); font-weight: 600; }
.error { color: var(--danger); font-size: 0.875rem; }
.error:empty { display: none; }
footer { display: grid; color: var(--muted); font-size: 0.8125rem; text-align: center; }
footer a { min-height: 44px; padding-top: 4px; }
`;
