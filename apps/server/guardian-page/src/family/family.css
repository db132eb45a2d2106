.tabbed {
  min-height: calc(100vh - 65px);
}

.tabbed header {
  align-items: center;
  padding: 8px 0;
}

.dock {
  position: sticky;
  bottom: 0;
  z-index: 1001;
  gap: 0;
  max-width: 560px;
  margin: 0 auto;
  padding: 0 0 env(safe-area-inset-bottom);
  background: var(--ground);
}

.dock > p {
  margin: 8px;
}

.dock nav {
  display: flex;
}

.dock a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 64px;
  padding: 4px;
  border-top: 4px solid transparent;
  color: var(--ink-soft);
  font-size: 0.9375rem;
  text-decoration: none;
}

.dock [aria-current='page'] {
  border-color: var(--accent);
  color: var(--ink);
  font-weight: 700;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  align-items: center;
  justify-content: space-between;
}

.heading .small {
  font-weight: 400;
}

article {
  padding-top: 16px;
}

article + article {
  border-top: 1px solid var(--line);
}

article .headline {
  min-height: 0;
  padding: 0 16px 12px;
}

.aside {
  padding: 0 16px 16px;
}

/* The route line on its side: the van, and a ring for each stop up to the child's own. */
.stops {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  align-items: center;
}

.rings {
  display: flex;
  flex: 1 1 140px;
  align-items: center;
}

.rings i {
  position: relative;
  flex: 1;
  height: 4px;
  background: var(--ink);
}

.rings i::after {
  content: '';
  position: absolute;
  top: -8px;
  right: 0;
  padding: 6px;
  border: 4px solid var(--ink);
  border-radius: 50%;
  background: var(--ground);
}

.rings i:last-child::after {
  background: var(--accent);
}

.tabbed section {
  padding: 16px;
}

.tabbed .tight {
  gap: 0;
  padding: 12px 16px;
}

.rides {
  display: grid;
  gap: 8px;
  list-style: none;
}

.ride,
.request {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  align-items: flex-start;
}

.ride > time {
  min-width: 3em;
  font-weight: 800;
}

.ride > div,
.request > p {
  flex: 1 1 8em;
}

.off > time {
  color: var(--ink-soft);
  text-decoration: line-through;
}

article > .news {
  margin-bottom: 12px;
}

.ride .news {
  margin-top: 4px;
  padding: 2px 8px 2px 4px;
  border-radius: 8px;
}

.remark {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
  align-items: center;
  margin-top: 4px;
}

.remark .chip {
  padding: 2px 8px 2px 4px;
}

.request {
  align-items: center;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--sunken);
  font-size: 0.9375rem;
}

.request.waiting {
  background: var(--accent-soft);
}

.calls,
.pager {
  display: grid;
  gap: 8px;
  padding: 8px 16px 24px;
}

.pager {
  grid-template-columns: 1fr 1fr;
}

.children {
  padding: 12px 16px;
}

/* The names say what they are, so the legend is only spoken. */
.children legend {
  position: absolute;
  opacity: 0;
  pointer-events: none;
}

summary {
  padding: 12px 0;
  color: var(--ink-soft);
  cursor: pointer;
}

details .button {
  margin-top: 12px;
}
