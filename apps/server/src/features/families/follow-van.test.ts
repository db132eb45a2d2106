import { getFamily, getFamilyToday, type SeenVan } from '@pickup/core/contract/family';
import { endOwnSignIn, withdrawOwnConsent } from '@pickup/core/contract/family-sign-in';
import { revokeLinks } from '@pickup/core/contract/guardian-link';
import { reportPosition } from '@pickup/core/contract/positions';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { LONGEST_WATCH } from '@pickup/core/families/watch';
import { offsetBy } from '@pickup/core/geo';
import { SECOND } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { signInFamily } from '../../../test/family-client.ts';
import { addGuardianVan } from '../../../test/guardian-van.ts';
import { linkAmong, linkClient } from '../../../test/link-client.ts';
import { listen } from '../../../test/listen.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../test/server.ts';
import { apiClient } from '../../http/client.ts';

const server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '10' } });
const { clock, databaseUrl, services } = server;
/** Guardians watch here, and the van reports to the first server. */
const other = await startTestServer({ clock, databaseUrl, keyring: services.keyring });
afterAll(() => Promise.all([server.close(), other.close()]));
beforeEach(() => clock.set(MONDAY_AFTERNOON));

const north = (metres: number) => offsetBy({ lat: 37.5, lng: 127 }, metres, 0);

async function board() {
  const academy = await addAcademy(server);
  const van = await addGuardianVan(server, academy);
  const { tripId, notices } = await van.depart();
  const link = linkAmong(server, notices, van.guardian);
  const family = await signInFamily(server, van.guardian.phone);
  const familyPath = `/api/v1/family/students/${van.child.id}/van?routeId=${van.route.id}`;
  const watch = {
    link: () => listen<SeenVan>(`${other.url}/ride/van`, link.token),
    family: () => listen<SeenVan>(other.url + familyPath, family.token),
  };
  function report(metres: number) {
    clock.advance(SECOND);
    return van.chaperone.call(reportPosition, { params: { id: tripId }, body: north(metres) });
  }
  return { ...van, academy, link, family, watch, report };
}
type Ride = Awaited<ReturnType<typeof board>>;

test('both pages are sent each position, and the plain calls give the latest', async () => {
  const ride = await board();
  await ride.report(0);
  const streams = [await ride.watch.link(), await ride.watch.family()];
  for (const { heard } of streams) await expect.poll(heard).toMatchObject([north(0)]);

  await ride.tap('alighting', [ride.students[0]]);
  await expect.poll(() => ride.report(10)).toMatchObject({ paceMs: 1000 });
  for (const { heard } of streams) await expect.poll(() => heard().at(-1)).toMatchObject(north(10));
  const view = await linkClient(`${other.url}/ride#${ride.link.token}`).view();
  const { rides } = await apiClient(other.url, () => ride.family.token)(getFamilyToday);
  expect([view.van, rides[0]?.van]).toMatchObject([north(10), north(10)]);
});

const alight = (ride: Ride) => ride.tap('alighting', [ride.child]);
const correct = ({ chaperone, link }: Ride) =>
  chaperone.call(withdrawEvent, { params: { id: link.notice.eventId! } });
const forget = () => clock.advance(LONGEST_WATCH);
const revoke = ({ academy, child }: Ride) =>
  academy.admin.call(revokeLinks, { params: { id: child.id } });
const withdraw = ({ family, child }: Ride) =>
  family.call(withdrawOwnConsent, { params: { id: child.id } });
async function signOut({ family }: Ride) {
  const { signIns } = await family.call(getFamily);
  await family.call(endOwnSignIn, { params: { id: signIns[0]!.id } });
}

test.each<['link' | 'family', string, (ride: Ride) => unknown]>([
  ['link', 'the alighting', alight],
  ['family', 'the alighting', alight],
  ['link', 'a correction', correct],
  ['link', 'ninety minutes', forget],
  ['link', 'its revocation', revoke],
  ['link', 'withdrawn consent', withdraw],
  ['family', 'signing out', signOut],
])('the %s stream is sent no position after %s', async (kind, _, endRight) => {
  const ride = await board();
  const stream = await ride.watch[kind]();
  await ride.report(0);
  await expect.poll(stream.heard).toHaveLength(1);

  await endRight(ride);
  await ride.report(10);
  await stream.ended;
  expect(stream.heard().at(-1)).toMatchObject(north(0));
  expect([401, 404]).toContain((await ride.watch[kind]()).status);
});
