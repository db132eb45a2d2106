import { RESET_CODE_MINUTES } from '@pickup/core/contract/accounts';
import { openMailTransport } from '../../mail-transport.ts';
import type { Services } from '../../services.ts';

const textFor = (code: string): string => `비밀번호 재설정 코드 / Password reset code

${code.slice(0, 4)}-${code.slice(4)}

${RESET_CODE_MINUTES}분 안에 앱에 입력해 주세요. 누구에게도 알려 주지 마세요.
요청한 적이 없다면 이 메일은 무시하셔도 됩니다.

Type it into the app within ${RESET_CODE_MINUTES} minutes, and tell it to nobody.
If you did not ask for it, you can ignore this mail.
`;

export async function mailResetCode(
  { settings, publicUrl }: Services,
  smtpUrl: string,
  { to, code }: { to: string; code: string },
): Promise<void> {
  const transport = await openMailTransport(smtpUrl);
  await transport.sendMail({
    from: settings.MAIL_FROM ?? `no-reply@${new URL(publicUrl()).hostname}`,
    to,
    subject: '[승하차 알림] 비밀번호 재설정 코드 / Password reset code',
    text: textFor(code),
  });
}
