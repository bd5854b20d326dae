@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
  --font: -apple-system, Inter, 'Noto Sans Arabic', system-ui, sans-serif;
  --page: light-dark(#e2e8f0, #1e293b);
  --background: light-dark(#eff6ff, #0b1220);
  --card: light-dark(#fff, #172033);
  --input: light-dark(#f3f4f6, #0f172a);
  --separator: light-dark(#e5e7eb, #2a3550);
  --text: light-dark(#111827, #f3f4f6);
  --secondary-text: light-dark(#5b6472, #9ca3af);
  --primary: light-dark(#1d4ed8, #60a5fa);
  --danger: light-dark(#dc2626, #f87171);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 15px var(--font);
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 36px;
  padding: 24px;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* The phone */

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: clip;
  background: var(--background);
  box-shadow: 0 0 0 6px #0f172a;
}

.phone.rounded {
  border-radius: 44px;
}

/* The closest match to the system font of iOS. Icons set their font inline. */
.phone :is([dir], input, textarea):not([style*='font-family']) {
  font-family: var(--font);
}

/* iOS shows no scroll bars at rest, and no focus ring on a text field. */
.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea) {
  outline: none;
}

.phone textarea {
  field-sizing: content;
}

/* White with `difference` is dark on a light screen, and light on a dark one. */
.status-bar,
.home-indicator {
  position: absolute;
  filter: grayscale(1);
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 8% auto 10%;
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: #fff;
  font-weight: 600;
}

.clock::before {
  content: '9:41';
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

/* Redraws react-native-web's switch (track, thumb, input) in the shape of the iOS one. */
.phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > :first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  & > :nth-child(2) {
    inset-inline: 2px auto;
    top: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
  }

  &:has(:checked) > :nth-child(2) {
    inset-inline-start: 22px;
  }
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

/* Alerts and action sheets */

.dialog-layer {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 40%);
}

.dialog {
  width: 270px;
  border-radius: 14px;
  background: var(--card);
  font-size: 17px;
  text-align: center;
}

.dialog header {
  padding: 18px 16px;
}

.dialog p {
  margin: 4px 0 0;
  font-size: 13px;
}

.dialog footer {
  display: flex;
}

.dialog button {
  flex: 1 0 auto;
  min-height: 48px;
  border-top: 1px solid var(--separator);
  color: var(--primary);
}

.dialog .cancel {
  font-weight: 600;
}

.dialog .destructive {
  color: var(--danger);
}

.sheet .dialog {
  align-self: end;
  width: calc(100% - 16px);
  margin-bottom: 34px;
}

.sheet header {
  color: var(--secondary-text);
  font-size: 13px;
}

.sheet footer {
  flex-direction: column;
}

/* The control panel */

.panel {
  width: 280px;
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
}

.panel h1 {
  margin: 0;
  color: var(--primary);
  font-size: 20px;
}

.panel h2 {
  margin: 20px 0 4px;
  color: var(--secondary-text);
  font-size: 13px;
}

.control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 38px;
}

.control input {
  width: 20px;
  height: 20px;
  accent-color: #2563eb;
}

.control select {
  width: 160px;
  padding: 6px;
  border: 0;
  border-radius: 8px;
  background: var(--input);
  font: inherit;
}

@media (width < 440px) {
  main {
    padding: 0;
  }
}
