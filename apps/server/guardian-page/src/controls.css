button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: 3px solid var(--aboard);
  outline-offset: 2px;
}

a:active,
button:active,
[aria-busy='true'] {
  opacity: 0.6;
}

.button {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}

.next {
  min-height: 64px;
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
}

.row {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 56px;
  padding: 8px 0;
  text-align: start;
}

.row > .button {
  flex: none;
  max-width: 50%;
}

.row + .row {
  border-top: 1px solid var(--line);
}

.switch {
  flex: none;
  width: 52px;
  padding: 4px;
  border: 2px solid var(--outline);
  border-radius: 16px;
}

.switch::after {
  content: '';
  display: block;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--outline);
  transition: transform 0.12s;
}

[aria-checked='true'] .switch {
  border-color: var(--ink);
  background: var(--ink);
}

[aria-checked='true'] .switch::after {
  background: var(--ground);
  transform: translateX(20px);
}

.days {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5rem, 1fr));
  gap: 8px;
  margin: 8px 0;
}

.day {
  display: grid;
  padding: 8px 0;
  border: 1px solid var(--outline);
  border-radius: 8px;
}

.day[aria-checked='true'] {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--ground);
}

button:disabled {
  border-color: transparent;
  background: var(--sunken);
  color: var(--ink-soft);
  opacity: 1;
  cursor: default;
}
