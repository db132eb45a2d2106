import type { FamilyToday, FamilyView } from '@pickup/core/contract/family';
import { seoulDay } from '@pickup/core/seoul-time';
import { html, nothing, type TemplateResult } from 'lit-html';
import { icon } from '../icons.ts';
import { cautions, languageSwitch } from '../parts.ts';
import { t } from '../text/index.ts';
import type { Family } from './family.ts';
import { choice } from './form.ts';
import { settingsTab } from './settings.ts';
import { todayTab } from './today.ts';
import { weekTab } from './week.ts';

export const TABS = ['today', 'week', 'settings'] as const;
export type Tab = (typeof TABS)[number];

const ICONS = { today: 'van', week: 'calendar', settings: 'sliders' } as const;

let chosenChildId: string | undefined;

/** The week and the settings are each about one child at a time. */
function oneChildsTab(family: Family, tab: Tab, view: FamilyView): TemplateResult | typeof nothing {
  const { children } = view;
  const child = children.find(({ id }) => id === chosenChildId) ?? children[0];
  if (!child) return nothing;
  const oneAcademy = children.every(({ academy }) => academy.name === child.academy.name);
  const chooser = choice({
    name: 'child',
    label: t.week.child,
    options: children.map(({ id, name, academy }) => [
      id,
      oneAcademy ? name : `${name} · ${academy.name}`,
    ]),
    chosen: child.id,
    onChoose: (id) => (chosenChildId = id),
  });
  return html`
    ${children.length > 1 ? html`<div class="children">${chooser}</div>` : nothing}
    ${tab === 'week' ? weekTab(family, child) : settingsTab(family, child, view)}
  `;
}

export function tabsScreen(
  family: Family,
  tab: Tab,
  view: FamilyView,
  today: FamilyToday,
): TemplateResult {
  const links = TABS.map(
    (name) =>
      html`<a href="#${name}" aria-current=${name === tab ? 'page' : 'false'}
        >${icon(ICONS[name])} ${t.tabs[name]}</a
      >`,
  );
  return html`
    <main class="tabbed">
      ${cautions(family.today)}
      <header>
        <h1>${tab === 'today' ? t.day(seoulDay(today.now)) : t.tabs[tab]}</h1>
        ${languageSwitch()}
      </header>
      ${tab === 'today' ? todayTab(family, view.children, today) : oneChildsTab(family, tab, view)}
    </main>
    <footer class="dock">
      ${family.action.outcome()}
      <nav>${links}</nav>
    </footer>
  `;
}
