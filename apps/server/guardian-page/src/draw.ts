import { SECOND } from '@pickup/core/seoul-time';
import { render, type TemplateResult } from 'lit-html';
import { language, t } from './text/index.ts';

let page: (() => TemplateResult) | undefined;

export function redraw(): void {
  document.documentElement.lang = language;
  document.title = t.title;
  render(page?.(), document.body);
}

export function show(shown: () => TemplateResult): void {
  page = shown;
  redraw();
  // Ages and countdowns move between refreshes.
  setInterval(redraw, SECOND);
  document.addEventListener('visibilitychange', redraw);
}
