.phones {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: clamp(12px, 3vw, 56px);
  padding: 12px;
  overflow: auto;
}

.phone {
  position: relative;
  display: grid;
  flex: 0 1 406px;
  grid-template-rows: auto 1fr;
  gap: 8px;
  min-width: 336px;
  height: 100%;
  max-height: 900px;
}
.phone fieldset {
  padding: 0 8px;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 8px solid #26323a;
  border-radius: 26px;
  background: Canvas;
}

/* A frame's colour scheme is the one that its page is told the user prefers. */
[data-scheme='light'] {
  color-scheme: light;
}
[data-scheme='dark'] {
  color-scheme: dark;
}

.menu {
  position: absolute;
  top: 38px;
  right: 8px;
  z-index: 1;
  padding: 14px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--panel);
  box-shadow: 0 8px 28px #0003;
}
