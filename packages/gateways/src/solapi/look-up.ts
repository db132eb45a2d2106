import type { Outcome } from '@pickup/core/dispatcher';
import { UNAVAILABLE } from '../http.ts';
import type { Group, SolapiApi } from './api.ts';
import { ADDED, GROUP_FAILED, outcomeOf } from './outcomes.ts';
import type { Receipt } from './receipt.ts';

/** What became of a message. Until it is seen to move, only its group can tell. */
export async function lookUp(api: SolapiApi, receipt: Receipt): Promise<Outcome> {
  const { groupId, messageId, reason, sent } = receipt;
  const report = await api.report(messageId);
  const hasMoved = report && report.status !== 'PENDING' && report.statusCode !== ADDED;
  if (hasMoved) return { reason, ...outcomeOf(report) };
  if (sent && !report) return { result: 'accepted' };

  let group = await api.group(groupId);
  // Its sender may be frozen, or its request still on the way. Once deleted, it can never go.
  if (group.status === 'PENDING' && !sent) group = await api.deleteGroup(groupId);
  if (group.status === 'DELETED') return UNAVAILABLE;
  if (group.status === 'FAILED') return GROUP_FAILED;

  const wasLeftOut = !report && (await wentWithout(api, group, messageId));
  return wasLeftOut ? UNAVAILABLE : { result: 'accepted' };
}

async function wentWithout(api: SolapiApi, group: Group, messageId: string): Promise<boolean> {
  const listed = await api.listedIn(group.groupId);
  const isWhole = listed.length > 0 && listed.length === group.count?.total;
  return isWhole && !listed.includes(messageId);
}
