import type { Choices, FamilyChild, FamilyView } from '@pickup/core/contract/family';
import { MUTABLE_TYPES, type MutableType } from '@pickup/core/runs/taps';
import { seoulDay } from '@pickup/core/seoul-time';
import { html, nothing, type TemplateResult } from 'lit-html';
import { keyed } from 'lit-html/directives/keyed.js';
import { approachSwitches, switchRow } from '../parts.ts';
import { t } from '../text/index.ts';
import type { Family } from './family.ts';

function messages({ action, change }: Family, child: FamilyChild): TemplateResult {
  const choose = (choices: Partial<Choices>): unknown =>
    action.run(() => change('PATCH', `/students/${child.id}/choices`, choices));

  function noticeRow(type: MutableType): TemplateResult {
    const others = child.mutedTypes.filter((muted) => muted !== type);
    const isOn = !child.mutedTypes.includes(type);
    return switchRow(t.event[type], isOn, () =>
      choose({ mutedTypes: isOn ? [...others, type] : others }),
    );
  }

  const approach = html`
    <section>
      <h2>${t.approach.title}</h2>
      ${approachSwitches(child.approach, (wish) => choose({ approach: [wish] }))}
    </section>
  `;
  return html`
    ${child.approach.length > 0 ? approach : nothing}
    <section>
      <h2>${t.settings.notices}</h2>
      <div>${MUTABLE_TYPES.map(noticeRow)}</div>
    </section>
  `;
}

function signInRow(
  { action, change }: Family,
  signIn: FamilyView['signIns'][number],
): TemplateResult {
  const remark = signIn.current
    ? t.settings.thisDevice
    : t.settings.lastUsed(t.date(seoulDay(signIn.seenAt)));
  const end = (): unknown => action.run(() => change('DELETE', `/sign-ins/${signIn.id}`));
  return html`
    <li class="row">
      <p>
        <span class="strong">${signIn.device || t.settings.browser}</span><br /><span
          class="small soft"
          >${remark}</span
        >
      </p>
      <button class="button" @click=${end}>${t.settings.signOut}</button>
    </li>
  `;
}

function withdrawal({ action, change }: Family, child: FamilyChild): TemplateResult {
  async function withdraw(): Promise<string> {
    await change('DELETE', `/students/${child.id}/consent`);
    return t.settings.withdrawn;
  }
  return html`
    <details>
      <summary>${t.settings.withdraw} (${child.name})</summary>
      <p class="small">${t.settings.withdrawAdvice}</p>
      <button class="button danger" @click=${() => action.run(withdraw)}>
        ${t.settings.withdrawNow}
      </button>
    </details>
  `;
}

export const settingsTab = (
  family: Family,
  child: FamilyChild,
  { signIns }: FamilyView,
): TemplateResult => html`
  ${messages(family, child)}
  <section>
    <h2>${t.settings.signIns}</h2>
    <ul>
      ${signIns.map((signIn) => signInRow(family, signIn))}
    </ul>
  </section>
  <section>
    <a class="button" href="#add">${t.settings.addChild}</a>
    ${keyed(child.id, withdrawal(family, child))}
  </section>
`;
