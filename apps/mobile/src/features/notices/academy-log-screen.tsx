import { NoticeStatus as Status } from '@pickup/core/contract/notice';
import { getNoticeLog, type LoggedNotice } from '@pickup/core/contract/notices';
import { exportNotices } from '@pickup/core/contract/roster-files';
import { listStudents } from '@pickup/core/contract/students';
import { seoulDay } from '@pickup/core/seoul-time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { keyOf, useAnswer } from '@/api/queries';
import { useInfiniteQuery } from '@/shaken/react-query';
import { useText } from '@/text';
import { momentText } from '@/text/moment';
import { ErrorBanner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { ExportSheet } from '@/ui/export-sheet';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Empty, Loaded, Loading } from '@/ui/states';
import { Table, type TableColumn } from '@/ui/table';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { CountsSheet } from './counts-sheet';
import { GatewayBanner } from './gateway-banner';
import { LogFilters, queryFor, type Filters } from './log-filters';
import { withFullNames } from './namesakes';
import { NoticeRow, recipientOf } from './notice-row';
import { NoticeStatus } from './notice-status';
import { Remedies } from './remedies';
import { noticeText } from './text';

/** The status is part of the address, so that other screens can lead to the failures. */
function useFilters(): [Filters, (filters: Filters) => void] {
  const [filters, setFilters] = useState<Filters>(() => ({ date: seoulDay(Date.now()) }));
  const status = Status.safeParse(useLocalSearchParams().status).data;
  const change = (next: Filters): void => {
    setFilters(next);
    router.setParams({ status: next.status });
  };
  return [{ ...filters, status }, change];
}

export function AcademyLogScreen(): ReactNode {
  const t = useText(noticeText);
  const [filters, setFilters] = useFilters();
  const [sheet, setSheet] = useState<'counts' | 'export' | LoggedNotice>();
  const close = (): void => setSheet(undefined);
  const Action = useIsWide() ? Button : IconButton;
  const query = queryFor(filters);
  const log = useInfiniteQuery({
    queryKey: [...keyOf(getNoticeLog, { query }), 'pages'],
    queryFn: ({ pageParam: before }) => call(getNoticeLog, { query: { ...query, before } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
  });
  const students = useAnswer(listStudents).data;
  const notices = log.data?.pages.flatMap((page) => page.notices) ?? [];

  const columns: TableColumn<LoggedNotice>[] = [
    {
      title: t.time,
      flex: query.date ? 0.7 : 1.3,
      cell: (it) => momentText(it.occurredAt, filters.date),
    },
    { title: t.student, cell: (it) => <Text variant="strong">{it.studentName}</Text> },
    { title: t.kind, cell: (it) => t.type[it.type] },
    { title: t.route, cell: (it) => it.routeName },
    { title: t.recipient, flex: 2, cell: recipientOf },
    { title: t.result, flex: 2.4, cell: (it) => <NoticeStatus notice={it} /> },
    { title: '', flex: 3, cell: (it) => <Remedies notice={it} /> },
  ];

  return (
    <Screen
      title={t.title}
      width="full"
      scroll={false}
      actions={
        <>
          <Action icon="document" label={t.counts} onPress={() => setSheet('counts')} />
          <Action icon="download" label={t.export} onPress={() => setSheet('export')} />
        </>
      }
    >
      <Table
        items={withFullNames(notices, students)}
        columns={columns}
        onOpen={setSheet}
        narrow={(it) => (
          <NoticeRow notice={it} dayInView={filters.date} onPress={() => setSheet(it)} />
        )}
        header={
          <>
            <GatewayBanner />
            {log.data && <ErrorBanner error={log.error} />}
            <LogFilters value={filters} onChange={setFilters} />
          </>
        }
        empty={
          <Loaded query={log}>
            {() => <Empty icon="message" title={t.noneFound} message={t.noneFoundHint} />}
          </Loaded>
        }
        footer={log.isFetchingNextPage ? <Loading /> : undefined}
        onEndReached={() => {
          if (log.hasNextPage && !log.isFetchingNextPage) void log.fetchNextPage();
        }}
      />
      {sheet === 'counts' && <CountsSheet onClose={close} />}
      {sheet === 'export' && (
        <ExportSheet
          title={t.exportTitle}
          endpoint={exportNotices}
          fileName={t.exportName}
          day={filters.date}
          onClose={close}
        />
      )}
      {typeof sheet === 'object' && (
        <Sheet title={recipientOf(sheet)} onClose={close}>
          <Text selectable>{sheet.text}</Text>
          <NoticeStatus notice={sheet} />
        </Sheet>
      )}
    </Screen>
  );
}
