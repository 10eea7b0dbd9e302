:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A short phone has a home button and no notch. */
@media (max-height: 670px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  .home-bar {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  font:
    14px system-ui,
    sans-serif;
  overflow: hidden;
}
#root {
  display: flex;
}
#root * {
  scrollbar-width: none;
}
#root input,
#root textarea {
  outline: none;
}
/* A phone's multiline input grows with its text. */
#root textarea {
  field-sizing: content;
}
.message {
  margin: auto;
  padding: 24px;
  color: #6b645f;
  text-align: center;
  white-space: pre-wrap;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 10000;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  top: 0;
  left: 32px;
  color: #fff;
  font:
    15px / var(--inset-top) DMSans_700Bold,
    system-ui;
}
.status-bar::before {
  content: '9:41';
}
.home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.desktop {
  display: flex;
  gap: 48px;
  align-items: center;
  justify-content: center;
  height: 100%;
  background: #dde3e5;
}
.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #0b1417;
  border-radius: 44px;
  background: #fafaf9;
}
.desktop aside {
  width: 380px;
  max-height: 100vh;
  overflow: auto;
  color: #0a3d4f;
}
.desktop h1 {
  font-size: 20px;
}
.desktop h2 {
  margin: 14px 0 4px;
  font-size: 13px;
}
.desktop button,
.date-picker button,
.date-picker input {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
  border: 1px solid #8c857f;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.desktop button:active {
  background: #c5dde5;
}

.date-picker {
  border: 0;
  border-radius: 14px;
  font-size: 16px;
}
.date-picker::backdrop {
  background: rgb(0 0 0 / 50%);
}
.date-picker label {
  display: grid;
  gap: 12px;
  margin-bottom: 8px;
}
.date-picker button,
.date-picker input {
  min-height: 48px;
}

.notification {
  position: fixed;
  inset: calc(var(--inset-top) + 4px) 8px auto;
  z-index: 9000;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #2c2c2e;
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  color: #fff;
  font:
    15px/20px system-ui,
    sans-serif;
  text-align: start;
  cursor: pointer;
}
