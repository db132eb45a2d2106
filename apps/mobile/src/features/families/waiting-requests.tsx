import {
  answerRequest,
  listWaitingRequests,
  type WaitingRequest,
} from '@pickup/core/contract/family-requests';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer, useCall } from '@/api/queries';
import { commonText, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Inline, Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { requestsText } from './text';

function RequestRow({ request }: { request: WaitingRequest }): ReactNode {
  const { id, studentName, guardianName, routeName, classId, name, note } = request;
  const t = useText(requestsText);
  const { day } = useText(commonText);
  const answer = useCall(answerRequest);

  const button = (accepted: boolean, label: string): ReactNode => (
    <Button
      kind={accepted ? 'primary' : 'secondary'}
      label={label}
      aria-label={`${studentName} ${label}`}
      disabled={answer.isPending}
      onPress={() =>
        answer.mutateAsync({ params: { id }, body: { accepted } }).then(
          () => toast(t.told),
          () => undefined,
        )
      }
    />
  );

  return (
    <Row
      title={`${studentName} · ${classId ? t.class(name) : t.stop(name)}`}
      detail={[day(request.day), routeName, guardianName].filter(Boolean).join(' · ')}
      end={
        <Inline style={{ paddingVertical: 4 }}>
          {button(false, t.refuse)}
          {button(true, t.accept)}
        </Inline>
      }
    >
      {note !== '' && <Text variant="small">{note}</Text>}
      {request.offRoute && <Chip tone="caution" icon="pin" label={t.offRoute} />}
      <ErrorBanner error={answer.error} />
    </Row>
  );
}

/** What guardians have asked for and nobody has answered; nothing when there is none. */
export function WaitingRequests(): ReactNode {
  const t = useText(requestsText);
  const { data: requests = [] } = useAnswer(listWaitingRequests);
  if (requests.length === 0) return null;
  return (
    <Section title={t.title(requests.length)}>
      <View>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </View>
    </Section>
  );
}
