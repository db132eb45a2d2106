.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map .leaflet-container {
  height: 100%;
  font-family: system-ui, sans-serif;
  background: radial-gradient(var(--line) 1px, transparent 1.5px) 0 0 / 24px 24px var(--sunken);
}

.map.dark .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) saturate(0.4) brightness(0.9);
}

.map .leaflet-container .leaflet-control-attribution,
.map .leaflet-control-scale-line {
  color: var(--inkSoft);
  background: var(--ground);
  text-shadow: none;
}

.map .path {
  stroke: var(--ink);
}

.map .controls {
  position: absolute;
  top: 8px;
  right: 8px;
  z-index: 1000;
  display: grid;
  gap: 4px;
}

.map button {
  width: 48px;
  height: 48px;
  padding: 11px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--ground);
  cursor: pointer;
}

.map button:active {
  background: var(--line);
}

.map button svg {
  fill: none;
  stroke: var(--ink);
  stroke-width: 2;
  stroke-linecap: round;
}

.map .pin {
  box-sizing: border-box;
  border: 4px solid var(--ink);
  border-radius: 50%;
  background: var(--ground);
}

@media (prefers-reduced-motion: no-preference) {
  .map .gliding .pin {
    transition: transform 1s linear;
  }
}

.map .pin span {
  position: absolute;
  bottom: calc(100% + 8px);
  left: 50%;
  transform: translateX(-50%);
  padding: 3px 8px;
  border: 1px solid var(--ink);
  border-radius: 8px;
  color: var(--text, var(--ink));
  background: inherit;
  font-size: 13px;
  line-height: 1.35;
  text-align: center;
  white-space: pre;
}

.map .pin span::first-line {
  font-size: 15px;
  font-weight: 700;
}

/* A loop ends where it began, so the two labels go on opposite sides. */
.map .pin.start span {
  top: calc(100% + 8px);
  bottom: auto;
}

.map .pin.van,
.map .pin.chosen {
  --text: var(--onAccent);
  background: var(--accent);
}

.map .pin.stale,
.map .pin.stale span {
  --text: var(--inkSoft);
  border-color: var(--outline);
}

.map .pin.alarm {
  --text: var(--ground);
  background: var(--danger);
}
