@import './theme.css';
@import './controls.css';
@import './forms.css';
@import './map.css';
@import './family/family.css';

main {
  max-width: 560px;
  margin: 0 auto;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: flex-end;
  justify-content: space-between;
  margin: 0 16px;
  padding: 16px 0;
  border-bottom: 4px solid var(--ink);
}

section,
footer {
  display: grid;
  gap: 8px;
  padding: 24px 16px;
  border-top: 1px solid var(--line);
}

header + section {
  border-top: 0;
}

.blank {
  display: grid;
  gap: 16px;
  padding: 12vh 24px 24px;
}

.blank > .icon {
  width: 48px;
  height: 48px;
}

.caution {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 8px 16px;
  background: var(--accent-soft);
  font-size: 0.9375rem;
}

.chip {
  display: flex;
  gap: 4px;
  align-items: center;
  padding: 4px 12px 4px 8px;
  border-radius: 8px;
  font-weight: 700;
}

.success,
.failure {
  padding: 12px;
  border-radius: 8px;
}

.aboard {
  background: var(--aboard-soft);
  color: var(--aboard);
}

.done,
.success {
  background: var(--done-soft);
  color: var(--done);
}

.plain {
  background: var(--sunken);
  color: var(--ink-soft);
}

.danger,
.failure {
  background: var(--danger-soft);
  color: var(--danger);
}

.headline {
  display: grid;
  gap: 4px;
  align-content: center;
  min-height: 7.5rem;
  padding: 16px;
}

.time-board {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  align-items: baseline;
  justify-content: space-between;
}

.time-board time {
  font-size: 2.5rem;
  font-weight: 800;
  line-height: 1.2;
}

.route-line li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  justify-content: space-between;
  padding: 0 0 16px 32px;
}

.route-line li:not(:last-child)::before {
  content: '';
  position: absolute;
  top: 0.75em;
  left: 8px;
  height: 100%;
  border-left: 4px solid var(--ink);
}

.route-line li.current::before {
  border-color: var(--line);
}

.route-line li::after {
  content: '';
  position: absolute;
  top: calc(0.75em - 10px);
  left: 0;
  padding: 6px;
  border: 4px solid;
  border-radius: 50%;
  background: var(--ground);
}

.route-line .current::after {
  background: var(--accent);
}

.route-line .ahead {
  color: var(--ink-soft);
}

.route-line time {
  font-weight: 700;
}
