import { parseMobile } from '@pickup/core/phone';
import { Command } from 'commander';
import { OperatorError } from '../../operator-error.ts';
import { readSettings } from '../../settings.ts';

const OPEN_THE_LINK =
  'With the server running, open the link on the phone. It must say "링크가 정상적으로 열립니다". If it says "열 수 없는 링크입니다", the part after # was lost on the way.';
const NO_LINK = 'Set PUBLIC_URL to test the guardians’ link too.';

export const gatewayCommand = new Command('gateway').description('check the message gateway');

gatewayCommand
  .command('test')
  .description('send a real notice and a link, and explain what became of them')
  .argument('<phone>', 'a Korean mobile number of your own')
  .action(async (phone: string) => {
    const recipient = parseMobile(phone);
    if (!recipient) throw new OperatorError('Give a Korean mobile number, such as 010-0000-1234.');
    const [{ loadDispatcher }, { explainOutcome, sendTestMessage, testWordings }] =
      await Promise.all([
        import('../../features/messages/delivery/load-dispatcher.ts'),
        import('../../features/messages/delivery/test-message.ts'),
      ]);
    const dispatcher = await loadDispatcher(process.env);
    const { PUBLIC_URL } = readSettings(process.env);
    for (const wording of testWordings(PUBLIC_URL)) {
      const outcome = await sendTestMessage(dispatcher, recipient, wording, console.log);
      console.log(explainOutcome(outcome));
      if (outcome.result === 'failed' || outcome.result === 'accepted') {
        process.exitCode = 1;
        return;
      }
    }
    console.log(PUBLIC_URL ? OPEN_THE_LINK : NO_LINK);
  });
