import { getOrAdd } from '@pickup/core/get-or-add';
import { ICON_PATHS, type IconName } from './icon';

const images = new Map<string, string>();

/** An icon as a CSS image. In a long list, each `<svg>` would add to the cost of every frame. */
export function iconImage(name: IconName, color: string): string {
  return getOrAdd(images, name + color, () => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none">
      <path d="${ICON_PATHS[name]}" stroke="${color}"
        stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
    return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
  });
}
