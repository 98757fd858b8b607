@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

:root {
  color-scheme: light dark;
  --border: light-dark(#c3ced6, #26313a);
  --accent: light-dark(#0369a1, #7dd3fc);
  --muted: light-dark(#55646f, #9aa8b3);
}

body {
  margin: 0;
  background: light-dark(#e0e7ec, #05080a);
  color: light-dark(#101820, #f4f8fb);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 48px;
  min-height: 100vh;
}

.phone {
  position: relative;
  display: flex;
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
.phone :is(input, textarea) {
  outline: none;
}

.phone textarea {
  field-sizing: content;
}

.status-bar,
.home-indicator {
  position: absolute;
  pointer-events: none;
}
/* The browser ignores StatusBar's style. Inversion shows on black, but not on a sheet's backdrop. */
@media (prefers-color-scheme: light) {
  .phone:not(:has([aria-modal='true'])) :is(.status-bar, .home-indicator) {
    color: #fff;
    mix-blend-mode: difference;
  }
}
.status-bar svg * {
  stroke: currentColor;
}
.status-bar {
  top: 0;
  right: 32px;
  left: 44px;
  display: flex;
  align-items: center;
  gap: 6px;
  font: 15px Inter-SemiBold;
}
.status-bar time {
  flex: 1;
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.panel {
  display: grid;
  gap: 8px;
  align-content: start;
  width: min(340px, 100vw - 32px);
  padding: 24px 0;
  overflow-wrap: anywhere;
  accent-color: var(--accent);
}
.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.panel h1 {
  margin: 0;
  font: 20px Inter-Bold;
}
.panel h2 {
  margin: 14px 0 0;
  color: var(--muted);
  font: 13px Inter-SemiBold;
}
.panel small {
  color: var(--muted);
  font-size: 13px;
}
.panel code {
  font-size: 13px;
  user-select: all;
}
.panel :is(label, p) {
  display: flex;
  justify-content: space-between;
  margin: 0;
  padding: 3px 0;
}
.panel :is(button, article, section) {
  display: grid;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: light-dark(#fff, #151c22);
  color: inherit;
  font: inherit;
  text-align: left;
}
.panel :is(button, label) {
  cursor: pointer;
}
.panel button:hover {
  border-color: var(--accent);
}
.panel select {
  max-width: 210px;
  font: inherit;
}
.panel summary {
  padding: 4px 0 8px;
  color: var(--accent);
  cursor: pointer;
}
.panel :is(article, section) button {
  margin: 6px 0 4px;
  color: var(--accent);
}
.panel .logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.panel .empty {
  padding: 10px 14px;
  border: 1px dashed var(--muted);
  border-radius: 12px;
  color: var(--muted);
  font-size: 13px;
}

@media (min-width: 800px) {
  .phone {
    border-radius: 44px;
    box-shadow: 0 0 0 8px light-dark(#101820, #26313a);
  }
  .panel {
    height: min(812px, 100vh - 48px);
    overflow-y: auto;
  }
}
