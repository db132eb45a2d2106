'use dom';

import 'leaflet/dist/leaflet.css';
import './map.css';
import type { Position } from '@pickup/core/geo';
import type { DOMProps } from 'expo/dom';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { Drawing, Pin } from './drawing';

export interface LeafletMapProps {
  drawing: Drawing;
  tileUrl: string | null;
  tileAttribution: string;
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

function markerOf({ label, detail, look, ...position }: Pin): L.Marker {
  // Leaflet would read a string as HTML, and a label is a user's text.
  const textContent = [label, detail].filter(Boolean).join('\n');
  const html = textContent && Object.assign(document.createElement('span'), { textContent });
  const size = label ? 20 : 16;
  return L.marker(position, {
    icon: L.divIcon({ html, className: `pin ${look}`, iconSize: [size, size] }),
    zIndexOffset: look === 'alarm' ? 2000 : label ? 1000 : 0,
    interactive: false,
    keyboard: false,
  });
}

const lineOf = (stretch: L.LatLngLiteral[]): L.Polyline =>
  // Its first point is repeated so that a lone fix still draws, as a dot.
  L.polyline([...stretch.slice(0, 1), ...stretch], {
    className: 'path',
    weight: 4,
    interactive: false,
  });

/** Vans that wait together at the academy would hide each other's labels. */
function stackLabels(map: L.Map): void {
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

/** Runs in the page in a browser, and in a web view on a phone. */
export default function LeafletMap(props: LeafletMapProps): ReactNode {
  const { drawing, tileUrl, tileAttribution, colors, dark, labels, onPick } = props;
  const element = useRef<HTMLDivElement>(null);
  const map = useRef<L.Map>(null);
  /** The view follows the drawing until the user moves it. */
  const following = useRef(true);

  function showAll(): void {
    following.current = true;
    const bounds = L.latLngBounds([...drawing.stretches.flat(), ...drawing.pins]);
    const margins: L.FitBoundsOptions = { paddingTopLeft: [56, 64], paddingBottomRight: [96, 48] };
    if (bounds.isValid()) {
      map.current?.fitBounds(bounds, { ...margins, maxZoom: 16, animate: false });
    } else if (onPick) {
      map.current?.setView(drawing.near ?? SEOUL, drawing.near ? 15 : 10);
    }
  }
  const follow = useEffectEvent(() => following.current && showAll());
  const pick = useEffectEvent(({ lat, lng }: Position) => onPick?.({ lat, lng }));

  useEffect(() => {
    if (!element.current) return;
    const created = L.map(element.current, { zoomControl: false, zoomSnap: 0.25, maxZoom: 18 });
    created.attributionControl.setPrefix(false);
    L.control.scale({ imperial: false }).addTo(created);
    if (tileUrl) L.tileLayer(tileUrl, { attribution: tileAttribution }).addTo(created);
    created.on('moveend', () => stackLabels(created));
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
  }, [tileUrl, tileAttribution]);

  useEffect(() => {
    const layers = L.layerGroup([...drawing.stretches.map(lineOf), ...drawing.pins.map(markerOf)]);
    follow();
    if (map.current) stackLabels(map.current.addLayer(layers));
    return () => void layers.remove();
  }, [drawing, tileUrl, tileAttribution]);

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
