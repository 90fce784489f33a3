:root {
  color-scheme: light dark;
  --desk: light-dark(#e4e9ec, #070c0f);
  --panel: light-dark(#fff, #16222a);
  --filled: light-dark(#f1f4f6, #1f2e38);
  --line: light-dark(#d5dde2, #31434f);
  --text: light-dark(#17232b, #e6edf1);
  --quiet: light-dark(#53636e, #a0b1bc);
  --primary: light-dark(#14384c, #a5cfe6);
  --good: light-dark(#1f6b4a, #7fd1a8);
  --urgent: light-dark(#a63f16, #f2a07c);
  --strong: Inter-SemiBold, Pretendard-Bold, sans-serif;
  --heading: Manrope-Bold, Pretendard-Bold, sans-serif;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  background: var(--desk);
  color: var(--text);
  font: 14px/1.45 Inter-Regular, Pretendard-Regular, sans-serif;
  font-synthesis: none;
  overflow-wrap: anywhere;
  word-break: keep-all;
}

#page {
  display: grid;
  grid-template-columns: 1fr 400px;
  height: 100vh;
}
#page:empty::before {
  content: 'Starting… The first visit waits for the app to be bundled.';
  grid-column: 1 / -1;
  margin: auto;
}
@media (max-width: 840px) {
  #page {
    grid-template: 100vh 100vh / 1fr;
  }
}

h1,
h2,
.figure {
  color: var(--primary);
  font: 16px var(--heading);
}
h1,
.figure {
  font-size: 21px;
}
h3,
strong {
  font: 14px/1.45 var(--strong);
}
small,
.quiet {
  color: var(--quiet);
  font: 13px/1.45 Inter-Regular, Pretendard-Regular, sans-serif;
}
code {
  color: var(--text);
  font-size: 12px;
  user-select: all;
}
fieldset {
  padding: 0;
  border: 0;
}

button,
summary {
  padding: 6px 10px;
  border: 1px solid var(--line);
  border-radius: 4px;
  background: var(--panel);
  color: inherit;
  font: 13px/1.45 var(--strong);
  list-style: none;
  cursor: pointer;
}
:is(button:enabled, summary):hover {
  border-color: var(--primary);
}
button:disabled {
  opacity: 0.6;
}
.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--panel);
}
.danger,
[role='alert'] {
  color: var(--urgent);
}
.plain {
  padding: 0;
  border: 0;
  text-align: left;
}

.field {
  display: grid;
  gap: 2px;
  color: var(--quiet);
  font-size: 12px;
}
.field :is(input, select) {
  height: 34px;
  padding: 0 8px;
  border: 1px solid var(--line);
  border-radius: 4px;
  background: var(--panel);
  color: var(--text);
  font: inherit;
  font-size: 14px;
}
.check {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 13px;
  accent-color: var(--primary);
  cursor: pointer;
}

.stack {
  display: grid;
  gap: 10px;
}
.tight {
  gap: 4px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
}
.row > :first-child,
.grow {
  flex-grow: 1;
}
.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
.whole,
[role='alert'] {
  flex-basis: 100%;
  grid-column: 1 / -1;
}
.typed {
  white-space: pre-wrap;
}
