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
  --muted: light-dark(#55646f, #9aa8b3);
}

body {
  margin: 0;
  background: light-dark(#d5dde3, #05080a);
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
  width: 100vw;
  height: 100vh;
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
.status-bar {
  top: 0;
  left: 44px;
  display: flex;
  align-items: center;
  font: 15px Inter-SemiBold;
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
  width: 300px;
  padding: 24px 0;
  overflow-wrap: anywhere;
}
.panel h2 {
  margin: 12px 0 0;
  color: var(--muted);
  font: 13px Inter-SemiBold;
}
.panel :is(button, article) {
  display: grid;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: light-dark(#fff, #151c22);
  color: inherit;
  font: inherit;
  text-align: left;
}
.panel button {
  cursor: pointer;
}
.panel small {
  color: var(--muted);
}

@media (min-width: 800px) {
  .phone {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border: 1px solid var(--border);
    border-radius: 44px;
  }
  .panel {
    max-height: calc(100vh - 48px);
    overflow-y: auto;
  }
}
