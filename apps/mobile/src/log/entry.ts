import { Deed, Outcome } from '@pickup/core/contract/crew-log';
import * as z from '@pickup/core/shaken/zod';

const Done = z.object({ localId: z.string(), deed: Deed, madeAt: z.number() });

/** Something that the crew did and this phone still answers for, as it is stored there. */
export const LogEntry = Done.extend({
  phase: z.enum(['cancellable', 'queued', 'sending', 'unsent', 'unknown', 'resending', 'answered']),
  /** What the board called each child, by id, so that a row can name one who has left it since. */
  labels: z.record(z.string(), z.string()),
  /** Its latest attempt. */
  batchId: z.string().optional(),
  /** An answered entry is kept only if the server refused some or all of it. */
  outcome: Outcome.optional(),
  /** For a typed name that matched no one child: what the crew went on to do with them. */
  stranded: z.array(Done).optional(),
});
export type LogEntry = z.infer<typeof LogEntry>;

export const isCancellable = ({ phase }: LogEntry): boolean => phase === 'cancellable';

/** It is on its first way to the server. */
export const isUnderWay = ({ phase }: LogEntry): boolean =>
  phase === 'cancellable' || phase === 'queued' || phase === 'sending';

/** It could not go when it was made, and has had no answer since. */
export const isWaiting = ({ phase }: LogEntry): boolean =>
  phase === 'unsent' || phase === 'unknown' || phase === 'resending';

export const isAnswered = ({ phase }: LogEntry): boolean => phase === 'answered';

export const needsAttention = (entry: LogEntry): boolean => !isUnderWay(entry);

/** A tap's type, or the kind of any other deed. */
export const whatOf = (deed: Deed): string => (deed.kind === 'tap' ? deed.type : deed.kind);

export const tellsGuardians = ({ kind }: Deed): boolean =>
  kind === 'tap' || kind === 'correction' || kind === 'closure';

/** It never leaves by itself, and nothing that was done after it may leave before it. */
export const awaitsPress = (entry: LogEntry): boolean =>
  entry.phase === 'unsent' && tellsGuardians(entry.deed);

export const mayStartTrip = (deed: Deed): deed is Deed & { routeId: string } =>
  deed.kind === 'departure' ||
  deed.kind === 'van_change' ||
  (deed.kind === 'tap' && deed.type === 'boarding');
