import type { LinkView } from '@pickup/core/contract/link-view';
import { LONGEST_SILENCE } from '@pickup/core/geo';
import { millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { html, nothing, type TemplateResult } from 'lit-html';
import type { DrawnMap } from './leaflet-map.ts';

const ageText = (age: number): string =>
  age < MINUTE ? `${Math.max(1, Math.floor(age / SECOND))}초` : `${Math.floor(age / MINUTE)}분`;

/** Leaflet is most of the page's weight, so it comes last, and nothing else waits for it. */
export function vanMap(redraw: () => void): (view: LinkView, now: number) => TemplateResult {
  let library: typeof import('./leaflet-map.ts') | 'unasked' | 'loading' | 'failed' = 'unasked';
  let drawn: DrawnMap | undefined;
  const canvas = document.createElement('div');

  async function load(): Promise<void> {
    library = 'loading';
    library = await import('./leaflet-map.ts').catch(() => 'failed' as const);
    redraw();
  }

  return ({ van, tiles }, now) => {
    if (typeof van === 'string') {
      drawn?.remove();
      drawn = undefined;
      return html``;
    }
    if (library === 'unasked') void load();
    if (typeof library === 'object') {
      const { drawMap } = library;
      // Leaflet measures its element, which is on the page only once this has been rendered.
      queueMicrotask(() => (drawn ??= drawMap(canvas, tiles)).show(van));
    }

    const age = now - millisOf(van.recordedAt);
    const failed = library === 'failed' || drawn?.tilesFailed;
    const remark = tiles ? '자동으로 갱신됩니다' : '배경 지도 없이 보여 드립니다';
    return html`
      <figure class=${age > LONGEST_SILENCE ? 'stale' : ''} aria-label="차량 위치">
        ${library === 'failed' ? nothing : canvas}
        <figcaption class="small soft">
          <span class="strong">${ageText(age)} 전 위치</span>
          <span>${failed ? '지도를 불러오지 못했습니다' : remark}</span>
        </figcaption>
      </figure>
    `;
  };
}
