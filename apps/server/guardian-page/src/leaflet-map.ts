import type { LinkView, VanPosition } from '@pickup/core/contract/link-view';
import L from 'leaflet';
import { render, type TemplateResult } from 'lit-html';
import { icon } from './icons.ts';

export interface DrawnMap {
  tilesFailed: boolean;
  show: (van: VanPosition, stopLabel: string) => void;
  remove: () => void;
}

/** Leaflet takes strings as markup, so everything reaches it as an element or escaped by one. */
function elementOf(content: TemplateResult | string): HTMLElement {
  const element = document.createElement('span');
  render(content, element);
  return element;
}

function markerOf(className: string, size: number, content: HTMLElement): L.Marker {
  const look = L.divIcon({ className, iconSize: [size, size], html: content });
  return L.marker([0, 0], { icon: look, interactive: false, keyboard: false });
}

/** Keeps the van and the child's own stop in sight. One finger scrolls the page, and two zoom. */
export function drawMap(canvas: HTMLElement, tiles: LinkView['tiles']): DrawnMap {
  const map = L.map(canvas, {
    dragging: !L.Browser.mobile,
    zoomControl: false,
    scrollWheelZoom: false,
    // A zoom that is still running when the ride ends would throw once the map is removed.
    zoomAnimation: false,
    maxZoom: 18,
  });
  map.attributionControl.setPrefix(false);
  L.control.scale({ imperial: false }).addTo(map);
  const vanMarker = markerOf('van-marker', 44, elementOf(icon('van'))).setZIndexOffset(1000);
  const label = document.createElement('span');
  const stopMarker = markerOf('stop-marker', 20, label);
  let shown = '';

  const drawn: DrawnMap = {
    tilesFailed: false,
    remove: () => void map.remove(),
    show(van, stopLabel) {
      label.textContent = stopLabel;
      if (shown === van.recordedAt) return;
      shown = van.recordedAt;
      map.fitBounds(L.latLngBounds(van, van.stop ?? van), { padding: [64, 48], maxZoom: 16 });
      vanMarker.setLatLng(van).addTo(map);
      if (van.stop) stopMarker.setLatLng(van.stop).addTo(map);
    },
  };
  if (tiles) {
    L.tileLayer(tiles.url, { attribution: elementOf(tiles.attribution).innerHTML })
      .on('tileerror tileload', ({ type }) => (drawn.tilesFailed = type === 'tileerror'))
      .addTo(map);
  }
  return drawn;
}
