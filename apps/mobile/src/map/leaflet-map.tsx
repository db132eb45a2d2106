'use dom';

import 'leaflet/dist/leaflet.css';
import './map.css';
import type { Position } from '@pickup/core/geo';
import { MAX_ZOOM } from '@pickup/core/tiles';
import type { DOMProps } from 'expo/dom';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { Drawing } from './drawing';
import { pinsOn, stackLabels, type ShowPins } from './markers';
import { tileLayer } from './tile-layer';

export interface LeafletMapProps {
  drawing: Drawing;
  /** null where the server has no tiles. */
  tileAttribution: string | null;
  loadTile: (path: string) => Promise<string>;
  colors: Record<string, string>;
  dark: boolean;
  labels: Record<'map' | keyof typeof ICONS, string>;
  onPick?: (position: Position) => void;
  dom?: DOMProps;
}

const SEOUL = { lat: 37.5665, lng: 126.978 };

const ICONS = {
  zoomIn: 'M12 5v14M5 12h14',
  zoomOut: 'M5 12h14',
  showAll: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
};

const MARGINS = { paddingTopLeft: L.point(56, 64), paddingBottomRight: L.point(96, 48) };
/** The share of a view left free for vans to drive on before it has to be fitted again. */
const ROOM_TO_MOVE = 0.15;

function isInSight(map: L.Map, place: Position): boolean {
  const corner = map.getSize().subtract(MARGINS.paddingBottomRight);
  return L.bounds(MARGINS.paddingTopLeft, corner).contains(map.latLngToContainerPoint(place));
}

const lineOf = (stretch: L.LatLngLiteral[]): L.Polyline =>
  // Its first point is repeated so that a lone fix still draws, as a dot.
  L.polyline([...stretch.slice(0, 1), ...stretch], {
    className: 'path',
    weight: 4,
    interactive: false,
  });

/** Runs in the page in a browser, and in a web view on a phone. */
export default function LeafletMap(props: LeafletMapProps): ReactNode {
  const { drawing, tileAttribution, loadTile, colors, dark, labels, onPick } = props;
  const element = useRef<HTMLDivElement>(null);
  const map = useRef<L.Map>(null);
  const showPins = useRef<ShowPins>(null);
  /** The ids of the moving pins that the view was last fitted to. */
  const fittedTo = useRef('');
  const movingIds = drawing.pins
    .flatMap(({ id }) => id ?? [])
    .sort()
    .join();
  /** The view follows the drawing until the user moves it. */
  const following = useRef(true);

  function showAll(): void {
    following.current = true;
    const bounds = L.latLngBounds([...drawing.stretches.flat(), ...drawing.pins]);
    fittedTo.current = movingIds;
    if (bounds.isValid()) {
      const room = bounds.pad(movingIds ? ROOM_TO_MOVE : 0);
      map.current?.fitBounds(room, { ...MARGINS, maxZoom: 16, animate: false });
    } else if (onPick) {
      map.current?.setView(drawing.near ?? SEOUL, drawing.near ? 15 : 10);
    }
  }
  const follow = useEffectEvent(() => following.current && showAll());
  const keepUp = useEffectEvent((shown: L.Map) => {
    const sameVans = movingIds !== '' && movingIds === fittedTo.current;
    const holds = sameVans && drawing.pins.every((pin) => isInSight(shown, pin));
    if (following.current && !holds) showAll();
  });
  const load = useEffectEvent(loadTile);
  const pick = useEffectEvent(({ lat, lng }: Position) => onPick?.({ lat, lng }));

  useEffect(() => {
    if (!element.current) return;
    const created = L.map(element.current, {
      zoomControl: false,
      zoomSnap: 0.25,
      maxZoom: MAX_ZOOM,
    });
    created.attributionControl.setPrefix(false);
    L.control.scale({ imperial: false }).addTo(created);
    if (tileAttribution !== null) tileLayer((path) => load(path), tileAttribution).addTo(created);
    showPins.current = pinsOn(created);
    fittedTo.current = '';
    created.on('click', ({ latlng }) => pick(latlng.wrap()));
    const resizing = new ResizeObserver(() => {
      created.invalidateSize();
      follow();
    });
    resizing.observe(element.current);
    map.current = created;
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, [tileAttribution]);

  useEffect(() => {
    if (!map.current) return;
    const lines = L.layerGroup(drawing.stretches.map(lineOf));
    showPins.current?.(drawing.pins);
    keepUp(map.current);
    stackLabels(map.current.addLayer(lines));
    return () => void lines.remove();
  }, [drawing, tileAttribution]);

  const stopFollowing = (): void => void (following.current = false);
  function press(name: keyof typeof ICONS): void {
    stopFollowing();
    if (name === 'showAll') showAll();
    else map.current?.[name]();
  }

  const palette = Object.entries(colors).map(([name, color]) => [`--${name}`, color] as const);
  return (
    <div className={dark ? 'map dark' : 'map'} style={Object.fromEntries(palette)}>
      <div
        ref={element}
        role="region"
        aria-label={labels.map}
        onPointerDown={stopFollowing}
        onWheelCapture={stopFollowing}
        onKeyDown={stopFollowing}
      />
      <div className="controls">
        {(['zoomIn', 'zoomOut', 'showAll'] as const).map((name) => (
          <button key={name} type="button" aria-label={labels[name]} onClick={() => press(name)}>
            <svg aria-hidden viewBox="0 0 24 24">
              <path d={ICONS[name]} />
            </svg>
          </button>
        ))}
      </div>
    </div>
  );
}
