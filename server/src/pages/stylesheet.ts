/** Inlined in every page, with the app's design tokens. */
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #eff6ff;
  --card: #fff;
  --text: #111827;
  --secondary: #5b6472;
  --accent: #2563eb;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --card: #172033;
    --text: #f3f4f6;
    --secondary: #9ca3af;
    --accent: #60a5fa;
  }
}
body {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  max-width: 42rem;
  min-height: 100vh;
  min-height: 100dvh;
  margin: auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif;
}
main { flex: 1; }
h1 { margin: 0 0 12px; font-size: 1.25rem; }
h2 { margin: 24px 0 0; font-size: 1.0625rem; }
a { color: var(--accent); }
a:active { opacity: .8; }
svg { fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
img, article { border-radius: 16px; background: var(--card); box-shadow: 0 2px 8px #0000001a; }
img { display: block; width: 100%; height: auto; }
article { padding: 24px; }
footer, .hint { margin: 12px 0; color: var(--secondary); font-size: .875rem; text-align: center; }
footer svg { width: 1.1em; vertical-align: middle; }
.notice { margin-top: 18vh; text-align: center; text-wrap: balance; }
.notice svg { width: 32px; margin-bottom: 8px; padding: 16px; border-radius: 16px; background: #3b82f61f; color: var(--accent); }
.notice p { margin: 0; color: var(--secondary); }
.notice a { display: block; margin-top: 24px; padding: 12px; border-radius: 12px; background: #2563eb; color: #fff; font-weight: 600; text-decoration: none; }
`.replace(/\n */g, '');
