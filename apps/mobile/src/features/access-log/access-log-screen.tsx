import { AuditAction, getAccessLog, type AccessLogEntry } from '@pickup/core/contract/audit';
import { seoulDay, seoulTime } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { call } from '@/api/client';
import { keyOf } from '@/api/queries';
import { useInfiniteQuery } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Empty, Failed, Loading } from '@/ui/states';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { actorOf, detailOf, dotted } from './entry-words';
import { accessLogText } from './text';

const timeOf = ({ createdAt }: AccessLogEntry): string =>
  `${seoulDay(createdAt)} ${seoulTime(createdAt)}`;

export function AccessLogScreen(): ReactNode {
  const t = useText(accessLogText);
  const common = useText(commonText);
  const [action, setAction] = useState<AuditAction>();
  const log = useInfiniteQuery({
    queryKey: keyOf(getAccessLog, { query: { action } }),
    queryFn: ({ pageParam: before }) => call(getAccessLog, { query: { action, before } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
  });

  const kinds = AuditAction.options.map((value) => ({ value, label: t.action[value] }));
  const header = (
    <Column>
      <Text color="inkSoft">{t.about}</Text>
      <View style={{ maxWidth: 360 }}>
        <Select
          label={t.kind}
          options={[{ value: undefined, label: t.all }, ...kinds]}
          value={action}
          onChange={setAction}
        />
      </View>
    </Column>
  );
  const entries = log.data?.pages.flatMap((page) => page.entries) ?? [];
  const footer = (
    <View style={{ paddingTop: 16 }}>
      {log.isPending && <Loading />}
      {log.isError && <Failed error={log.error} onRetry={log.refetch} />}
      {log.isSuccess && entries.length === 0 && (
        <Empty icon="search" title={t.none} message={action ? t.noneOfKindHint : t.noneHint} />
      )}
      {log.isSuccess && log.hasNextPage && (
        <Button label={t.more} busy={log.isFetchingNextPage} onPress={log.fetchNextPage} />
      )}
    </View>
  );

  return (
    <Screen
      title={t.title}
      width="full"
      scroll={false}
      actions={<IconButton icon="refresh" label={common.refresh} onPress={log.refetch} />}
    >
      <Table
        items={entries}
        header={header}
        footer={footer}
        columns={[
          { title: t.when, cell: timeOf },
          { title: t.who, cell: (entry) => actorOf(entry, t) },
          { title: t.kind, cell: (entry) => t.action[entry.action] },
          { title: t.detail, flex: 2.2, cell: (entry) => detailOf(entry, t) },
        ]}
        narrow={(entry) => (
          <Row title={t.action[entry.action]} detail={dotted(timeOf(entry), actorOf(entry, t))}>
            <Text variant="small">{detailOf(entry, t)}</Text>
          </Row>
        )}
      />
    </Screen>
  );
}
