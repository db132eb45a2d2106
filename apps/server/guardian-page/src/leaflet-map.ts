import type { LinkView, VanPosition } from '@pickup/core/contract/link-view';
import { MAX_ZOOM, TILE_PATH } from '@pickup/core/tiles';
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

/** A plain picture cannot send the token that the server asks of each request for a tile. */
function tileLayer(attribution: string, token: string): L.GridLayer {
  async function load(picture: HTMLImageElement, address: L.Coords): Promise<void> {
    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(L.Util.template(TILE_PATH, address), { headers });
    picture.src = URL.createObjectURL(await response.blob());
    await picture.decode().finally(() => URL.revokeObjectURL(picture.src));
  }
  function createTile(address: L.Coords, done: L.DoneCallback): HTMLElement {
    const picture = Object.assign(new Image(), { alt: '' });
    load(picture, address).then(() => done(undefined, picture), done);
    return picture;
  }
  const layer = L.gridLayer({ attribution: elementOf(attribution).innerHTML });
  return Object.assign(layer, { createTile });
}

const CLOSEST_ZOOM = 16;
const MARGIN = L.point(64, 48);

/** The view holds still, so that it is the van that moves, until it nears an edge or its stop. */
function viewHolds(map: L.Map, wanted: L.LatLngBounds): boolean {
  const zoom = Math.min(CLOSEST_ZOOM, map.getBoundsZoom(wanted, false, MARGIN.multiplyBy(2)));
  return zoom <= map.getZoom() && map.getBounds().pad(-0.09).contains(wanted);
}

/** Keeps the van and the child's own stop in sight. One finger scrolls the page, and two zoom. */
export function drawMap(canvas: HTMLElement, tiles: LinkView['tiles'], token: string): DrawnMap {
  const map = L.map(canvas, {
    dragging: !L.Browser.mobile,
    zoomControl: false,
    scrollWheelZoom: false,
    // A zoom that is still running when the ride ends would throw once the map is removed.
    zoomAnimation: false,
    maxZoom: MAX_ZOOM,
  });
  map.attributionControl.setPrefix(false);
  L.control.scale({ imperial: false }).addTo(map);
  const vanMarker = markerOf('van-marker', 44, elementOf(icon('van'))).setZIndexOffset(1000);
  const label = document.createElement('span');
  const stopMarker = markerOf('stop-marker', 20, label);
  let shown = '';
  // When the view jumps, the van jumps with it.
  map.on('viewprereset zoomstart', () => canvas.classList.remove('gliding'));

  const drawn: DrawnMap = {
    tilesFailed: false,
    remove: () => void map.remove(),
    show(van, stopLabel) {
      label.textContent = stopLabel;
      if (shown === van.recordedAt) return;
      const wanted = L.latLngBounds(van, van.stop ?? van);
      const holds = shown !== '' && viewHolds(map, wanted);
      shown = van.recordedAt;
      canvas.classList.add('gliding');
      vanMarker.setLatLng(van).addTo(map);
      if (!holds) map.fitBounds(wanted, { padding: MARGIN, maxZoom: CLOSEST_ZOOM });
      if (van.stop) stopMarker.setLatLng(van.stop).addTo(map);
    },
  };
  if (tiles) {
    tileLayer(tiles.attribution, token)
      .on('tileerror tileload', ({ type }) => (drawn.tilesFailed = type === 'tileerror'))
      .addTo(map);
  }
  return drawn;
}
