.tools {
  display: flex;
  flex-direction: column;
  min-height: 0;
  border-left: 1px solid var(--line);
  background: var(--panel);
}
.tools > header {
  padding: 16px 20px 6px;
}
.tools > footer {
  padding: 10px 20px;
  border-top: 1px solid var(--line);
  background: var(--filled);
}

[role='tablist'] {
  display: flex;
  gap: 22px;
  padding: 0 20px;
  border-bottom: 1px solid var(--line);
}
[role='tab'] {
  padding: 10px 0;
  border: solid transparent;
  border-width: 0 0 2px;
  border-radius: 0;
  color: var(--quiet);
  font-size: 14px;
}
[role='tab'][aria-selected='true'] {
  border-color: var(--primary);
  color: var(--primary);
}
[role='tabpanel']:not([hidden]) {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 14px;
  padding: 16px 20px;
  overflow-y: auto;
}

.list {
  padding: 0;
  list-style: none;
}
.list > li {
  padding: 10px 0;
  border-top: 1px solid var(--line);
}

.card {
  padding: 12px;
  border-radius: 8px;
  background: var(--filled);
}

.badge {
  padding: 2px 8px;
  border-radius: 4px;
  background: color-mix(in srgb, currentColor 10%, transparent);
  color: var(--quiet);
  font: 12px/1.45 var(--strong);
}
.badge:is([data-state='approved'], [data-state='selected']) {
  color: var(--good);
}
.badge:is([data-state='rejected'], [data-state='suspended']) {
  color: var(--urgent);
}
.badge:is([data-state='reviewer'], [data-state='open']) {
  color: var(--primary);
}

.dealer {
  display: flex;
  gap: 10px;
  margin-top: 4px;
  padding-top: 8px;
  border-top: 1px solid var(--line);
}
.thumb {
  flex: none;
  width: 48px;
  height: 48px;
  border-radius: 6px;
  object-fit: cover;
}

.steps {
  display: grid;
  gap: 14px;
  padding-left: 24px;
}
.steps > li {
  padding-left: 6px;
}
.steps ::marker {
  color: var(--primary);
  font-family: var(--heading);
}
