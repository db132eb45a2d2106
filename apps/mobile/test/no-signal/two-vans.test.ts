// Afternoons that the property meets only once in hundreds.
import { getBoard } from '@pickup/core/contract/board';
import { NEVER_BOARDED } from '@pickup/core/contract/sends';
import { MINUTE } from '@pickup/core/seoul-time';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { MONDAY_AFTERNOON } from '../../../server/test/server';
import { changeVan, checkEmptyVan, close, correct, tap, type Move } from './crew';
import { sightOf } from './drive';
import { aPhone } from './phone';
import { addStage, startStillServer } from './stage';

const server = await startStillServer();
afterAll(server.close);

type Step = [loop: number, deedOn: Move['deedOn'] | 'to the spare van'] | 'signal lost';

const BOTH_IN_THE_SPARE_VAN: Step[] = [
  [0, tap('boarding', '송지호')],
  [1, tap('boarding', '이서연')],
  [1, 'to the spare van'],
  [0, 'to the spare van'],
];

const AFTERNOONS: Record<string, Step[]> = {
  'the first van’s only child never rode, so it owes no check': [
    [0, tap('boarding', '강도윤')],
    [0, 'to the spare van'],
    [0, tap('boarding', '김민준')],
    [0, tap('alighting', '강도윤')],
    'signal lost',
    [0, correct('강도윤')],
    [0, correct('강도윤')],
  ],
  'the spare van’s only child never rode, so the first van made the run': [
    [0, tap('boarding', '강도윤', '김민준')],
    [0, tap('alighting', '강도윤')],
    [0, 'to the spare van'],
    [0, checkEmptyVan],
    'signal lost',
    [0, close(NEVER_BOARDED.ko)],
  ],
  'the van that the next class has left was not empty after all': [
    [0, tap('boarding', '송지호')],
    [0, tap('arrival', '송지호')],
    [1, tap('boarding', '이서연')],
    [1, 'to the spare van'],
    'signal lost',
    [0, correct('송지호')],
  ],
  'a child who never got off has gone on in the spare van': [
    [0, tap('boarding', '강도윤', '송지호')],
    [0, tap('alighting', '강도윤')],
    [0, 'to the spare van'],
    [0, checkEmptyVan],
    [0, tap('arrival', '송지호')],
    'signal lost',
    [0, correct('강도윤')],
  ],
  'both classes move to the spare van, one after the other': [
    'signal lost',
    ...BOTH_IN_THE_SPARE_VAN,
  ],
  'closing a trip accounts for both of its classes': [
    ...BOTH_IN_THE_SPARE_VAN,
    [0, close('집에 도착')],
  ],
};

test.each(Object.entries(AFTERNOONS))('the phone and the server agree: %s', async (_, steps) => {
  server.clock.set(MONDAY_AFTERNOON);
  const { chaperone, routes, spare } = await addStage(server);
  const phone = aPhone(chaperone, server.clock);
  onTestFinished(() => phone.log().close());
  await phone.fetchAhead();
  for (const step of steps) {
    server.clock.advance(MINUTE);
    if (step === 'signal lost') {
      phone.signal = 'none';
      continue;
    }
    const [loop, what] = step;
    const deedOn: Move['deedOn'] = what === 'to the spare van' ? changeVan(spare.id) : what;
    await phone.do(deedOn(phone.boards()[loop]!, phone.boards()));
  }
  const foreseen = phone.boards().map(sightOf);

  phone.signal = 'good';
  await phone.log().sendAll();
  expect(phone.entries()).toEqual([]);
  const boards = await Promise.all(routes.map((params) => chaperone.call(getBoard, { params })));
  expect(foreseen).toEqual(boards.map(sightOf));
});
