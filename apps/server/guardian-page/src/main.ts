import type { LinkView } from '@pickup/core/contract/link-view';
import { SECOND } from '@pickup/core/seoul-time';
import { TEST_LINK_TOKEN } from '@pickup/core/test-link';
import { html, nothing, render, type TemplateResult } from 'lit-html';
import { absenceSection } from './absence.ts';
import { approachSection } from './approach.ts';
import { headline } from './headline.ts';
import { icon } from './icons.ts';
import { followLink } from './link.ts';
import { routeLine, statusChip } from './route-line.ts';
import { vanMap } from './van-map.ts';

const token = location.hash.slice(1);
const link = followLink(token, draw);
const map = vanMap(draw);
const approach = approachSection(link, draw);
const absence = absenceSection(link, draw);

const caution = (text: string): TemplateResult =>
  html`<p class="caution" role="status">${icon('info')} ${text}</p>`;

const callButton = (phone: string): TemplateResult => html`
  <a class="button" href="tel:${phone.replace(/[^\d+]/g, '')}">${icon('phone')} 학원에 전화하기</a>
`;

const ridePage = (view: LinkView): TemplateResult => html`
  ${view.trial ? caution('체험판입니다. 실제 메시지는 발송되지 않습니다.') : nothing}
  ${
    link.state === 'unreachable'
      ? caution('연결이 끊겨 마지막으로 받은 내용을 보여 드립니다. 다시 연결하는 중입니다.')
      : nothing
  }
  <header>
    <div>
      <p class="soft">${view.academy.name}</p>
      <h1>${view.student} 학생</h1>
    </div>
    ${statusChip(view.ride)}
  </header>
  ${headline(view, link.now())} ${map(view, link.now())}
  <section aria-label="승하차 기록">
    ${routeLine(view, link.now())} ${view.academy.phone ? callButton(view.academy.phone) : nothing}
  </section>
  ${view.approach.length > 0 ? approach(view) : nothing} ${absence(view)}
  <footer class="small soft">
    이 링크는 받은 뒤 7일 동안 열립니다. 링크가 있으면 누구나 볼 수 있으니 다른 사람에게 전달하지
    마세요.
  </footer>
`;

const WITHOUT_A_VIEW = {
  connected: html`<p class="soft" role="status">불러오는 중입니다…</p>`,
  unreachable: html`
    <h1>연결할 수 없습니다</h1>
    <p class="soft">인터넷 연결을 확인한 뒤 다시 시도해 주세요.</p>
    <button class="button next" @click=${link.refresh}>다시 시도</button>
  `,
  dead: html`
    <h1>열 수 없는 링크입니다</h1>
    <p class="soft">
      기간이 지났거나 사용이 중지되었습니다. 가장 최근에 받은 승차 알림의 링크를 열거나 학원에
      문의해 주세요.
    </p>
  `,
};

const TEST_PASSED = html`
  <h1>링크가 정상적으로 열립니다</h1>
  <p class="soft">발송 시험 메시지의 링크가 끝까지 잘리지 않고 전달되었습니다.</p>
`;

function draw(): void {
  const explanation = token === TEST_LINK_TOKEN ? TEST_PASSED : WITHOUT_A_VIEW[link.state];
  const content = link.view
    ? ridePage(link.view)
    : html`<div class="blank">${icon('van')} ${explanation}</div>`;
  render(html`<main>${content}</main>`, document.body);
}

draw();
// Ages and countdowns move between refreshes.
setInterval(draw, SECOND);
// A second link, opened in the same window, differs only in its fragment.
window.addEventListener('hashchange', () => location.reload());
