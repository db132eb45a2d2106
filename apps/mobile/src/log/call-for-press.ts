import { isInFront } from '@/platform/app-state';
import { buzz } from '@/platform/haptics';
import { remind } from '@/platform/notifications';
import { defineText, textNow } from '@/text';

const reminderText = defineText({
  ko: { title: '보내지 못한 알림이 있습니다', body: '다시 연결되었습니다. 앱을 열어 보내 주세요.' },
  en: { title: 'Notices are waiting', body: 'Connected again. Open the app and send them.' },
});

/** A phone in a pocket shows no banner, and gives no buzz to an app that is not in front. */
export function callForPress(): void {
  if (isInFront()) buzz('signal');
  else void Promise.allSettled([remind(textNow(reminderText))]);
}
