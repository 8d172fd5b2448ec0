:root {
  color-scheme: light dark;
}

/* The app draws its own focus borders on text fields, as on a phone. */
input,
textarea {
  outline: none;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

body:has(.phone-frame) {
  display: grid;
  place-items: center;
  margin: 0;
  background: light-dark(#dde3ee, #05090f);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 28px;
  box-shadow:
    0 0 0 8px light-dark(#0d1b2a, #26344b),
    0 24px 64px #0d1b2a55;
}

.fake-viewfinder {
  display: grid;
  flex: 1;
  place-items: center;
  background:
    radial-gradient(circle at 72% 28%, #ffb02044, transparent 32%),
    radial-gradient(circle at 20% 70%, #2f70c755, transparent 45%),
    linear-gradient(#22334c, #0b1320);
}

.fake-viewfinder form {
  display: grid;
  gap: 8px;
  width: 168px;
}

.fake-viewfinder :is(input, button),
.fake-picker :is(input, button) {
  box-sizing: border-box;
  width: 100%;
  height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  font:
    14px PlusJakartaSans_700Bold,
    system-ui,
    sans-serif;
}

.fake-viewfinder input {
  background: #0b1320;
  color: #fff;
  text-align: center;
}

.fake-viewfinder input::placeholder {
  color: #9dabc0;
}

.fake-viewfinder button,
.fake-picker button[type='submit'] {
  background: #2f70c7;
  color: #fff;
}

.fake-picker {
  width: 240px;
  padding: 20px;
  border: 0;
  border-radius: 28px;
  background: light-dark(#fff, #152033);
}

.fake-picker::backdrop {
  background: #0d1b2a80;
}

.fake-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
}

.fake-picker input,
.fake-picker button[type='button'] {
  background: light-dark(#e9edf4, #202d43);
}

.fake-picker input {
  grid-column: 1 / -1;
  font-size: 18px;
}

.fake-map-label::before {
  content: attr(data-name);
  position: absolute;
  translate: -50% -50%;
  font:
    11px PlusJakartaSans_500Medium,
    system-ui,
    sans-serif;
  white-space: nowrap;
}
