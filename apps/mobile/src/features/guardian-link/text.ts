import { defineText } from '@/text';

export const approachText = defineText({
  ko: {
    title: '도착 5분 전 알림',
    allow: '보호자가 링크에서 신청할 수 있게 하기',
    hint: '신청한 보호자에게 운행마다 메시지가 한 건 더 나갑니다. 등원 또는 하원으로 지정한 노선에서, 운행 기록이 세 번 쌓인 뒤부터 보냅니다.',
  },
  en: {
    title: '“About 5 minutes away” message',
    allow: 'Let guardians ask for it from their link',
    hint: 'Each guardian who asks gets one more message per ride. It needs a route with a direction and three recorded trips.',
  },
});
