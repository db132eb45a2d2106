form {
  display: grid;
  gap: 16px;
}

.field {
  display: grid;
  gap: 4px;
}

.field,
legend {
  font-weight: 700;
}

.field input {
  width: 100%;
  min-width: 0;
  min-height: 56px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--sunken);
  color: inherit;
  font: inherit;
  font-weight: 400;
}

.choice {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
  border: 0;
}

.choice legend {
  margin-bottom: 4px;
}

.choice label {
  position: relative;
}

.choice input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.choice span {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  font-weight: 700;
}

.choice :checked + span {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--ground);
}

.choice :focus-visible + span {
  outline: 3px solid var(--aboard);
  outline-offset: 2px;
}

.language {
  display: flex;
  gap: 4px;
  align-items: center;
  color: var(--ink-soft);
}

.language select {
  min-height: 48px;
  border: 0;
  background: var(--ground);
  color: inherit;
  font: inherit;
}
