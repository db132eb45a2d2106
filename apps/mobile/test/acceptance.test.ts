import { CHECKS, PHONE_CHECKS } from '../../../e2e/acceptance/checks';
import { board, MINJUN, openBoard, signIn } from '../../../e2e/acceptance/steps';
import { phone, stage } from './phone-driver';

test.each(Object.entries({ ...CHECKS, ...PHONE_CHECKS }))('%s', (_name, check) =>
  check(phone, stage),
);

test('every screen of an administrator opens, and a sheet within a sheet closes with it', async () => {
  await phone.install();
  const van = await openBoard(phone, stage);
  await board(phone, MINJUN);
  await phone.install();
  await signIn(phone, van.admin);
  const screens = {
    'admin/today': /1호차/,
    'admin/routes': /정미경/,
    'admin/notices': /김민준/,
    'admin/safety': 'Safety record',
    'admin/academy': /한빛영어/,
    'admin/access-log': /정미경/,
    'admin/import': /Import/,
    privacy: 'Privacy notice',
    'admin/students': /이서연/,
  };
  for (const [path, text] of Object.entries(screens)) {
    await phone.open(`/${path}`);
    await phone.see(text);
  }

  await phone.tap({ button: 'Add student' });
  await phone.type({ label: 'Name' }, '박서준');
  await phone.tap({ button: 'Close' });
  await phone.tap({ button: 'Discard' });
  await phone.seeNo({ button: 'Close' });
});
