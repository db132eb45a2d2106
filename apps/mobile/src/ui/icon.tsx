import { memo, type ReactNode } from 'react';
import { Path, Svg } from './svg';
import { useColors, type Color } from './theme';

const RING = 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0';

/**
 * Strokes on a 24 dp grid, one path for each icon. Lucide would add react-native-svg to the first
 * load and several nodes to every card, and an icon font outweighs all of these many times over.
 */
export const ICON_PATHS = {
  alert: 'M12 3.5 22 20.5H2zM12 10v4.5M12 17.5v.01',
  back: 'M15 5l-7 7 7 7',
  belt: 'M2 10h6M2 14h6M16 10h6M16 14h6M8 7h8v10H8zM12 12v.01',
  calendar: 'M4 6h16v15H4zM4 11h16M8 3v5M16 3v5',
  check: 'M4.5 12.5l5 5 10-11',
  clock: `${RING}M12 7v5l3.5 2`,
  close: 'M6 6l12 12M18 6 6 18',
  copy: 'M9 9h11v12H9zM5 15H4V3h11v2',
  document: 'M5 3h9l5 5v13H5zM9 12h6M9 16h6',
  down: 'M5 9l7 7 7-7',
  download: 'M12 3v12M7 10l5 5 5-5M4 17v4h16v-4',
  edit: 'M4 20v-4L16 4l4 4L8 20zM13 7l4 4',
  eye: 'M2 12a11 11 0 0 1 20 0a11 11 0 0 1-20 0M9.5 12a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0',
  eyeShut: 'M2 9a11 11 0 0 0 20 0M12 15.5V19M6 14l-2 3M18 14l2 3',
  forward: 'M9 5l7 7-7 7',
  info: `${RING}M12 11v5.5M12 7.5v.01`,
  link: 'M9 15l6-6M10.5 6.5l2-2a4.9 4.9 0 0 1 7 7l-2 2M13.5 17.5l-2 2a4.9 4.9 0 0 1-7-7l2-2',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  logout: 'M10 4H4v16h6M10 12h11M17 8l4 4-4 4',
  menu: 'M4 6h16M4 12h16M4 18h16',
  message: 'M3 4h18v13H10l-4 4v-4H3z',
  minus: 'M5 12h14',
  more: 'M11.5 4.5h1v1h-1zM11.5 11.5h1v1h-1zM11.5 18.5h1v1h-1z',
  note: 'M4 4h16v10l-6 6H4zM14 20v-6h6',
  offline: `${RING}M5.7 5.7l12.6 12.6`,
  people:
    'M5.5 8a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0M2 20a7 5 0 0 1 14 0M16 5a3.3 3.3 0 0 1 0 6M19 15.5a5 5 0 0 1 3 4.5',
  person: 'M8 7.5a4 4 0 1 0 8 0a4 4 0 1 0-8 0M4 21a8 6 0 0 1 16 0',
  phone: 'M4 4h4.5l2 5-2.5 2a11 11 0 0 0 5 5l2-2.5 5 2V20A16 16 0 0 1 4 4z',
  pin: 'M12 21.5c-4.5-4.5-7-8-7-11.5a7 7 0 0 1 14 0c0 3.5-2.5 7-7 11.5zM10 10a2 2 0 1 0 4 0a2 2 0 1 0-4 0',
  plus: 'M12 5v14M5 12h14',
  print: 'M7 8V3h10v5M7 17H3V8h18v9h-4M7 13h10v8H7z',
  refresh: 'M20 14a8 8 0 1 1-1.5-7L20 9M20 4v5h-5',
  route:
    'M4 5.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M4 18.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M6.5 8v8M13 5.5h8M13 18.5h8M13 12h5',
  school: 'M4 21V9l8-6 8 6v12zM10 21v-6h4v6',
  search: 'M3.5 10.5a7 7 0 1 0 14 0a7 7 0 1 0-14 0M16 16l5 5',
  settings:
    'M3 7h10M19 7h2M13 7a3 3 0 1 0 6 0a3 3 0 1 0-6 0M3 17h2M11 17h10M5 17a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  shield: 'M12 3l8 3v6c0 4.5-3.5 7.5-8 9.5-4.5-2-8-5-8-9.5V6zM8.5 12l2.5 2.5 4.5-5',
  swap: 'M4 8h16M16 4l4 4-4 4M20 16H4M8 12l-4 4 4 4',
  trash: 'M4 7h16M9 7V3h6v4M6 7l1 14h10l1-14',
  undo: 'M8 4 3 9l5 5M3 9h12a5.5 5.5 0 0 1 0 11h-4',
  up: 'M5 15l7-7 7 7',
  upload: 'M12 15V3M7 8l5-5 5 5M4 17v4h16v-4',
  van: 'M4 18V6a2 2 0 0 1 2-2h12a2 2 0 0 1 2 2v12zM4 11h16M7 18v3M17 18v3M8 14.5v.01M16 14.5v.01',
  walk: 'M12 4a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0M7 12l1.5-3L13 8l2 4 3 1M12.5 8.5 11 14l3.5 3v4.5M11 14l-3.5 7.5',
};

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  color?: Color;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = 'ink', size = 24 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      style={{ flexShrink: 0 }}
    >
      <Path
        d={ICON_PATHS[name]}
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
