import { html, type TemplateResult } from 'lit-html';

/** One path each, in the style of the app's own icons. So few do not earn a library. */
const PATHS = {
  van: 'M7 3h10a2 2 0 0 1 2 2v13H5V5a2 2 0 0 1 2-2zM5 11h14M7 18v3M17 18v3M8.5 14.5h.01M15.5 14.5h.01M2 7v3M22 7v3',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  info: 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18zM12 11v5M12 8h.01',
  minus: 'M7 12h10',
  clock: 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18zM12 7v5l3 2',
  globe: 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18zM3 12h18M12 3c-5 5-5 13 0 18c5-5 5-13 0-18',
  calendar: 'M4 6h16v14H4zM4 11h16M8 3v4M16 3v4',
  sliders: 'M4 7h16M4 17h16M9 4v6M15 14v6',
  phone:
    'M5 4h4l2 5l-2.5 1.5a11 11 0 0 0 5 5L15 13l5 2v4a2 2 0 0 1-2 2A16 16 0 0 1 3 6a2 2 0 0 1 2-2z',
};

export type IconName = keyof typeof PATHS;

export const icon = (name: IconName): TemplateResult =>
  html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d=${PATHS[name]} /></svg>`;
