import type { LinkView, VanPosition } from '@pickup/core/contract/link-view';
import { LONGEST_SILENCE } from '@pickup/core/geo';
import { millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { html, nothing, type TemplateResult } from 'lit-html';
import { AsyncDirective, directive } from 'lit-html/async-directive.js';
import { redraw } from './draw.ts';
import type { DrawnMap } from './leaflet-map.ts';
import { t } from './text/index.ts';

// Leaflet is most of the page's weight, so it comes last, and nothing else waits for it.
let library: typeof import('./leaflet-map.ts') | 'unasked' | 'loading' | 'failed' = 'unasked';

async function loadLibrary(): Promise<void> {
  library = 'loading';
  library = await import('./leaflet-map.ts').catch(() => 'failed' as const);
  redraw();
}

const ageText = (age: number): string =>
  age < MINUTE
    ? t.van.secondsOld(Math.max(1, Math.floor(age / SECOND)))
    : t.van.minutesOld(Math.floor(age / MINUTE));

/** A map that lasts for as long as its place on the page does. */
class VanMap extends AsyncDirective {
  private readonly canvas = document.createElement('div');
  private drawn: DrawnMap | undefined;

  override disconnected(): void {
    this.drawn?.remove();
    this.drawn = undefined;
  }

  render(
    van: VanPosition,
    tiles: LinkView['tiles'],
    token: string,
    now: number,
    place: string,
  ): TemplateResult {
    if (library === 'unasked') void loadLibrary();
    if (typeof library === 'object') {
      const { drawMap } = library;
      // Leaflet measures its element, which is on the page only once this has been rendered.
      queueMicrotask(() => {
        if (!this.isConnected) return;
        this.drawn ??= drawMap(this.canvas, tiles, token);
        this.drawn.show(van, place || t.van.ownStop);
      });
    }

    const age = now - millisOf(van.recordedAt);
    const failed = library === 'failed' || this.drawn?.tilesFailed;
    const remark = tiles ? t.van.refreshes : t.van.noTiles;
    return html`
      <figure class=${age > LONGEST_SILENCE ? 'stale' : ''} aria-label=${t.van.map}>
        ${library === 'failed' ? nothing : this.canvas}
        <figcaption class="small soft">
          <span class="strong">${ageText(age)}</span>
          <span>${failed ? t.van.mapFailed : remark}</span>
        </figcaption>
      </figure>
    `;
  }
}

export const vanMap = directive(VanMap);
