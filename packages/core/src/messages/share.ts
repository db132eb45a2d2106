import { composeMessage, type MessageFacts, type Wording } from './compose.ts';

export type Some<Item> = [Item, ...Item[]];

/** The items that have each key, in the order given. */
export function groupsOf<Item>(
  items: readonly Item[],
  keyOf: (item: Item, place: number) => unknown,
): Some<Item>[] {
  return [...Map.groupBy(items, keyOf).values()] as Some<Item>[];
}

export interface Shareable extends MessageFacts {
  recipient: string;
  /** Of the tap or announcement that made it. */
  localId?: string | null;
}

/** With a link for each, more could pass Kakao's 1,000 characters. */
const MOST_TO_SHARE = 6;

/** Groups the messages that one act made for one number, and that differ only in the child. */
export const groupsThatShare = <Message extends Shareable>(
  messages: readonly Message[],
): Some<Message>[] =>
  groupsOf(messages, (message) => {
    const { localId, recipient, type, variables } = message;
    if (!localId) return message;
    return JSON.stringify([localId, recipient, type, { ...variables, student: '' }]);
  }).flatMap((group) =>
    group.length > MOST_TO_SHARE
      ? groupsOf(group, (_, place) => Math.floor(place / MOST_TO_SHARE))
      : [group],
  );

/** One wording for such a group. It names every child, and gives each their own link. */
export function composeShared<Message extends MessageFacts>(
  group: Some<Message>,
  linkOf: (message: Message) => string | undefined = () => undefined,
): Wording {
  const [first] = group;
  if (group.length === 1) return composeMessage(first, linkOf(first));

  const student = group.map(({ variables }) => variables.student).join(', ');
  const facts = { ...first, variables: { ...first.variables, student } };
  if (new Set(group.map(linkOf)).size === 1) return composeMessage(facts, linkOf(first));

  const links = group.flatMap((message) => {
    const link = linkOf(message);
    return link ? `${link} (${message.variables.student})` : [];
  });
  return composeMessage(facts, links.join('\n'));
}
