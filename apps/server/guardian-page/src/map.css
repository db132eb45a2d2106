@import 'leaflet/dist/leaflet.css';

figure > div,
figure > .leaflet-container {
  height: 260px;
  background: var(--sunken);
  font: inherit;
}

figcaption {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  justify-content: space-between;
  padding: 12px 16px;
}

.leaflet-tile-pane {
  filter: var(--tiles);
}

figure .leaflet-container .leaflet-control-attribution,
figure .leaflet-control-scale-line {
  background: var(--ground);
  color: var(--ink-soft);
  font-size: 11px;
  text-shadow: none;
}

.van-marker {
  border: 3px solid var(--on-accent);
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
}

@media (prefers-reduced-motion: no-preference) {
  .gliding .van-marker {
    transition: transform 1s linear;
  }
}

.stale .van-marker {
  border: 3px dashed var(--outline);
  background: var(--ground);
  color: var(--ink-soft);
}

.van-marker span {
  display: grid;
  place-items: center;
  height: 100%;
}

.stop-marker {
  border: 4px solid var(--ink);
  border-radius: 50%;
  background: var(--ground);
}

.stop-marker span {
  position: absolute;
  bottom: 22px;
  left: 50%;
  padding: 1px 8px;
  border-radius: 8px;
  background: var(--ink);
  color: var(--ground);
  font-size: 14px;
  font-weight: 700;
  white-space: nowrap;
  transform: translateX(-50%);
}
