import { formatMobile } from '@pickup/core/phone';
import { seoulTime } from '@pickup/core/seoul-time';
import escape from 'escape-html';
import type { Parts } from './follow.ts';
import type { Received } from './inbox.ts';
import { STYLE } from './style.ts';

const MOST_SHOWN = 200;

const both = (korean: string, english: string): string =>
  `${korean} <span lang="en">${english}</span>`;

function bubble({ recipient, channel, text, at }: Received, origin: string): string {
  const linked = escape(text).replace(/\S+/g, (word) =>
    word.startsWith(`${origin}/`) ? `<a href="${word}" target="_blank">${word}</a>` : word,
  );
  return `<article class="${channel}">
    <header>${escape(formatMobile(recipient))} · ${seoulTime(at)}</header>
    <h3>${channel === 'kakao' ? '카카오톡 알림톡' : '문자 (SMS)'}</h3>
    <p>${linked}</p>
  </article>`;
}

const NO_MESSAGE = `<p class="empty">${both('아직 받은 메시지가 없습니다.', 'No message yet.')}</p>`;

const PARKED = `<button value="departure">${both('모의 차량 출발', 'Send the simulated van round')}</button>`;

const DRIVING = `<p>${both('모의 차량이 운행 중입니다. 10분쯤 걸립니다.', 'The simulated van is out, for about 10 minutes.')}</p>`;

export function renderParts(
  messages: readonly Received[],
  vanIsOut: boolean,
  origin: string,
): Parts {
  const bubbles = messages.slice(-MOST_SHOWN).map((message) => bubble(message, origin));
  return { messages: bubbles.reverse().join('') || NO_MESSAGE, van: vanIsOut ? DRIVING : PARKED };
}

export const renderPage = ({ messages, van }: Parts): string => `<!doctype html>
<html lang="ko">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>보호자가 받는 메시지</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<script src="/trial/follow.js" defer></script>
<main>
  <section class="phone">
    <h2>${both('보호자의 휴대폰', 'What guardians receive')}</h2>
    <div id="messages" role="log" aria-label="받은 메시지" tabindex="0">${messages}</div>
  </section>
  <section class="guide">
    <h1>${both('체험판에서는 실제 메시지를 보내지 않습니다', 'This is a trial: no real message is sent.')}</h1>
    <ol>
      <li>${both(
        '<a href="/" target="_blank">앱</a>에 동승 선생님으로 로그인해 학생을 승차시키면 알림이 이 휴대폰에 옵니다.',
        'Sign in to the app as the chaperone and board a child: the notice arrives here. The sign-ins are in your terminal.',
      )}</li>
      <li>${both(
        '<a href="/family" target="_blank">가족 페이지</a>에 010-0000-3002를 입력하면 인증번호가 이 휴대폰에 옵니다. 모의 차량을 출발시키면 두 아이가 탄 차량이 보입니다.',
        'Enter 010-0000-3002 on the family page: its code arrives here. Start the simulated van, and watch it bring both children home.',
      )}</li>
      <li>${both(
        '원장님으로 로그인하면 모든 차량과 지난 운행이 보입니다.',
        'Sign in as the director to see every van, and past trips.',
      )}</li>
    </ol>
    <div id="van" aria-live="polite">${van}</div>
  </section>
</main>`;
