import type { ApproachWish, Leg } from '@pickup/core/contract/guardian-link';
import type { LinkView } from '@pickup/core/contract/link-view';
import { html, type TemplateResult } from 'lit-html';
import type { Link } from './link.ts';

const LEG_NAMES: Record<Leg, string> = {
  pick_up: '등원 차량이 올 때',
  drop_off: '하원 차량이 올 때',
};

export function approachSection(
  link: Link,
  redraw: () => void,
): (view: LinkView) => TemplateResult {
  const saving = new Set<Leg>();
  let failure: string | null = null;

  async function flip({ leg, wanted }: ApproachWish): Promise<void> {
    saving.add(leg);
    redraw();
    failure = await link.change('approach', { leg, wanted: !wanted });
    saving.delete(leg);
    redraw();
  }

  const row = (wish: ApproachWish): TemplateResult => html`
    <button
      class="row"
      role="switch"
      aria-checked=${wish.wanted}
      aria-busy=${saving.has(wish.leg)}
      @click=${() => flip(wish)}
    >
      ${LEG_NAMES[wish.leg]} <span class="switch"></span>
    </button>
  `;

  return ({ approach }) => html`
    <section>
      <h2>도착 5분 전 알림</h2>
      <p class="small soft">
        켜 두면 탈 때마다 메시지를 한 번 보내 드립니다. 등원 알림은 차량에 먼저 탄 학생이 있어야
        보낼 수 있습니다.
      </p>
      <div>${approach.map(row)}</div>
      <p class="failure" role="alert" ?hidden=${!failure}>${failure}</p>
    </section>
  `;
}
