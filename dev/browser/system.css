/* The phone's own surfaces: banners, the photo picker and the date picker. */
:root {
  color-scheme: light dark;
}
html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
  flex-direction: column;
}

/* Korean wraps between words, as it does on a phone. */
body {
  word-break: keep-all;
}
#app:empty::before {
  content: 'Starting…';
  margin: auto;
  color: GrayText;
  font: 14px system-ui, sans-serif;
}

/* A phone draws neither scroll bars nor a ring around the field being typed in. */
* {
  scrollbar-width: none;
}
#app :is(input, textarea) {
  outline: none;
}

#banners {
  position: fixed;
  inset: calc(8px + env(safe-area-inset-top)) 8px auto;
  z-index: 10000;
  display: grid;
  gap: 6px;
}
#banners:not(:has(button)) {
  pointer-events: none;
}
#banners > :nth-child(n + 3) {
  display: none;
}

.banner,
.sheet {
  box-sizing: border-box;
  border: 0;
  background: light-dark(#f2f2f5, #2c2c2e);
  color: CanvasText;
  font: 14px/1.4 system-ui, Pretendard-Regular, sans-serif;
}
.banner {
  display: grid;
  padding: 10px 14px;
  border-radius: 16px;
  box-shadow: 0 6px 24px #0004;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.sheet {
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 16px 24px;
  border-radius: 16px 16px 0 0;
}
.sheet::backdrop {
  background: #0006;
}
.sheet form {
  display: grid;
  gap: 14px;
}
.sheet h2 {
  margin: 0;
  font-size: 17px;
}
.sheet footer {
  display: flex;
  gap: 8px;
}
.sheet :is(button, [type='date']) {
  flex: 1;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: Canvas;
  color: inherit;
  font: inherit;
  font-size: 16px;
}
.sheet [type='submit']:enabled {
  background: #0a60d0;
  color: #fff;
}
.sheet [type='submit']:disabled {
  color: GrayText;
}
.sheet [type='file'] {
  display: block;
  width: 100%;
  margin-top: 6px;
}

.album {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}
.album label {
  position: relative;
  cursor: pointer;
}
.album img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 6px;
  object-fit: cover;
}
.album input {
  position: absolute;
  top: 4px;
  right: 4px;
  width: 18px;
  height: 18px;
}
