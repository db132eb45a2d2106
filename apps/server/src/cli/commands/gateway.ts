import { parseMobile } from '@pickup/core/phone';
import { Command } from 'commander';
import { OperatorError } from '../../operator-error.ts';

export const gatewayCommand = new Command('gateway').description('check the message gateway');

gatewayCommand
  .command('test')
  .description('send one real message, and explain what became of it')
  .argument('<phone>', 'a Korean mobile number of your own')
  .action(async (phone: string) => {
    const recipient = parseMobile(phone);
    if (!recipient) throw new OperatorError('Give a Korean mobile number, such as 010-0000-1234.');
    const [{ loadDispatcher }, { explainOutcome, sendTestMessage }] = await Promise.all([
      import('../../features/messages/delivery/load-dispatcher.ts'),
      import('../../features/messages/delivery/test-message.ts'),
    ]);
    const dispatcher = await loadDispatcher(process.env);
    const outcome = await sendTestMessage(dispatcher, recipient, console.log);
    console.log(explainOutcome(outcome));
    if (outcome.result === 'failed' || outcome.result === 'accepted') process.exitCode = 1;
  });
