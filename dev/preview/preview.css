@font-face {
  font-family: NotoSans-Regular;
  src: url('../../assets/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: NotoSans-SemiBold;
  src: url('../../assets/fonts/NotoSans-SemiBold.ttf');
}
@font-face {
  font-family: NotoSans-Bold;
  src: url('../../assets/fonts/NotoSans-Bold.ttf');
}
@font-face {
  font-family: NotoSans-ExtraBold;
  src: url('../../assets/fonts/NotoSans-ExtraBold.ttf');
}
@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

body {
  margin: 0;
  background: #e9e7f2;
  font-family: NotoSans-Regular, sans-serif;
}

#root {
  display: flex;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 32px;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  margin-left: 24px;
  overflow: clip;
  border-radius: 44px;
  box-shadow:
    0 0 0 8px #15112b,
    0 24px 60px rgb(21 17 43 / 30%);
}

.phone * {
  scrollbar-width: none;
}

.phone input,
.phone textarea {
  outline: none;
}

/* A multiline input on a phone starts at one line and grows with its text. */
.phone textarea {
  field-sizing: content;
}

/* Focusing a field in a sheet that is still opening must not scroll the sheet's container. */
.phone [role='dialog'] > div {
  overflow: clip !important;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  height: 47px;
  align-items: center;
  justify-content: space-between;
  padding: 0 30px 0 36px;
  color: #15112b;
  font: 15px NotoSans-SemiBold;
  pointer-events: none;
}

.status-bar-icons {
  display: flex;
  gap: 5px;
}

.date-picker {
  display: flex;
  gap: 8px;
}

.date-picker input {
  flex: 1;
  padding: 10px;
  font: inherit;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #26223a;
  }
  .status-bar {
    color: #f6f4ff;
  }
}

/* In a phone-sized window the app fills the viewport. */
@media (width < 700px) {
  .phone {
    width: 100vw;
    height: 100vh;
    margin: 0;
    border-radius: 0;
    box-shadow: none;
  }
}

/* The browser ignores StatusBar, with which the gradient and the photo viewer ask for light content. */
.phone:has(
    :is([data-testid='brand-screen'], [data-testid='photo-viewer']):not([aria-hidden='true'] *)
  )
  .status-bar {
  color: white;
}
