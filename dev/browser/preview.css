@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #151718;
}
#phone {
  display: flex;
  height: 100%;
}
#phone *,
[aria-modal] * {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #0c0d0e;
}
.frame iframe {
  width: 390px;
  height: min(844px, 94vh);
  border: 8px solid #2b2e33;
  border-radius: 30px;
}
.frame aside {
  width: 300px;
  max-height: 94vh;
  overflow: auto;
  color: #e8eaed;
  color-scheme: dark;
  font:
    13px/1.5 Inter-Regular,
    sans-serif;
}
.frame h2 {
  margin: 20px 0 6px;
  color: #9da2a9;
  font: 11px Inter-Bold;
  letter-spacing: 1.6px;
  text-transform: uppercase;
}
.frame label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: 6px 0;
}
.frame p {
  margin: 6px 0;
  overflow-wrap: anywhere;
}
