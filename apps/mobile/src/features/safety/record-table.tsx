import type { Confirmation, SafetyRecord } from '@pickup/core/contract/safety';
import { seoulTime } from '@pickup/core/seoul-time';
import type { ReactElement, ReactNode } from 'react';
import { spanText, tripText } from '@/features/trips';
import { commonText, useText } from '@/text';
import { Chip } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Table, type TableColumn } from '@/ui/table';
import { safetyText } from './text';

type Line = SafetyRecord['lines'][number] & { id: string };

function CheckChip({ made, name }: { made: Confirmation; name?: string }): ReactNode {
  const { unconfirmed } = useText(tripText);
  const label = [name, made ? seoulTime(made.at) : unconfirmed].filter(Boolean).join(': ');
  return <Chip label={label} tone={made ? 'done' : 'caution'} icon={made ? 'check' : 'minus'} />;
}

interface RecordTableProps {
  lines: SafetyRecord['lines'];
  header: ReactElement;
  empty: ReactElement;
}

/** The latest day comes first here; the filed record runs forwards. */
export function RecordTable({ lines, header, empty }: RecordTableProps): ReactNode {
  const t = useText(safetyText);
  const words = useText(tripText);
  const common = useText(commonText);
  const what = ({ trip, closed }: Line): string => trip?.routeName ?? (closed ? t.closed : t.idle);
  const when = ({ trip, day }: Line): string => (trip ? spanText({ ...trip, day }) : '');

  const columns: TableColumn<Line>[] = [
    { title: words.date, cell: ({ day }) => common.day(day) },
    { title: words.route, flex: 1.6, cell: what },
    { title: words.time, cell: when },
    { title: words.driver, flex: 0.8, cell: ({ trip }) => trip?.driverName },
    { title: words.chaperone, flex: 0.8, cell: ({ trip }) => trip?.chaperoneName },
    {
      title: words.students,
      flex: 0.6,
      cell: ({ trip }) => trip && words.studentCount(trip.studentCount),
    },
    { title: words.belts, cell: ({ trip }) => trip && <CheckChip made={trip.belts} /> },
    {
      title: words.emptyVan,
      cell: ({ trip }) => trip?.endedAt && <CheckChip made={trip.emptyVan} />,
    },
  ];

  function narrow(line: Line): ReactElement {
    const { day, trip } = line;
    return (
      <Row
        title={`${common.day(day)}  ${what(line)}`}
        color={trip ? 'ink' : 'inkSoft'}
        detail={[when(line), trip?.driverName, trip?.chaperoneName].filter(Boolean).join(' · ')}
      >
        {trip && (
          <Inline gap={4} style={{ marginTop: 4 }}>
            <CheckChip name={words.belts} made={trip.belts} />
            {trip.endedAt !== null && <CheckChip name={words.emptyVan} made={trip.emptyVan} />}
          </Inline>
        )}
      </Row>
    );
  }

  const items = lines.map((line) => ({ ...line, id: line.trip?.id ?? line.day })).reverse();
  return <Table items={items} columns={columns} narrow={narrow} header={header} empty={empty} />;
}
