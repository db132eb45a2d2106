import L from 'leaflet';
import type { Pin } from './drawing';

function dress(marker: L.Marker, { label, detail, look, lat, lng }: Pin): L.Marker {
  // Leaflet would read a string as HTML, and a label is a user's text.
  const textContent = [label, detail].filter(Boolean).join('\n');
  const html = textContent && Object.assign(document.createElement('span'), { textContent });
  const size = label ? 20 : 16;
  return marker
    .setIcon(L.divIcon({ html, className: `pin ${look}`, iconSize: [size, size] }))
    .setZIndexOffset(look === 'alarm' ? 2000 : label ? 1000 : 0)
    .setLatLng({ lat, lng });
}

/** Vans that wait together at the academy would hide each other's labels. */
export function stackLabels(map: L.Map): void {
  const placed: DOMRect[] = [];
  for (const label of map.getContainer().querySelectorAll<HTMLElement>('.pin span')) {
    label.style.marginBottom = '';
    const box = label.getBoundingClientRect();
    const { y } = box;
    const meets = (other: DOMRect): boolean =>
      box.left < other.right &&
      other.left < box.right &&
      box.top < other.bottom &&
      other.top < box.bottom;
    while (placed.some(meets)) box.y -= 4;
    label.style.marginBottom = `${y - box.y}px`;
    placed.push(box);
  }
}

export type ShowPins = (pins: readonly Pin[]) => void;

/** Keeps a map's markers from one drawing to the next, so that those with an id can glide. */
export function pinsOn(map: L.Map): ShowPins {
  const container = map.getContainer();
  let markers = new Map<string | Pin, L.Marker>();
  map.on('moveend', () => stackLabels(map));
  map.getPanes().markerPane.addEventListener('transitionend', () => stackLabels(map));
  // When the view jumps, its markers jump with it.
  map.on('viewprereset zoomstart', () => container.classList.remove('gliding'));

  return (pins) => {
    container.classList.add('gliding');
    const before = markers;
    markers = new Map();
    for (const pin of pins) {
      const key = pin.id ?? pin;
      const marker = before.get(key) ?? L.marker(pin, { interactive: false, keyboard: false });
      before.delete(key);
      markers.set(key, dress(marker, pin).addTo(map));
    }
    before.forEach((marker) => marker.remove());
  };
}
