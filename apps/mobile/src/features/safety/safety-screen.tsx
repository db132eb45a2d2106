import {
  exportSafetyRecord,
  getSafetyRecord,
  listSafetyRecords,
  printSafetyRecord,
  type SafetyRecord,
} from '@pickup/core/contract/safety';
import { addQuarters, partsOf, quarterOf } from '@pickup/core/quarter';
import { HOUR, seoulDay } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { download, print } from '@/api/download';
import { useAnswer } from '@/api/queries';
import { tripText } from '@/features/trips';
import { useMutation } from '@/shaken/react-query';
import { useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column, Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { RecordTable } from './record-table';
import { safetyText } from './text';

const QUARTERS_OFFERED = 12;
const FIELD = { flexGrow: 1, flexShrink: 1, flexBasis: 200, maxWidth: 400 };

function Outputs({ record: { quarter, vehicle, lines } }: { record: SafetyRecord }): ReactNode {
  const t = useText(safetyText);
  const input = { query: { quarter, vehicleId: vehicle?.id } };
  const name = `${t.title} ${quarter} ${vehicle?.name ?? t.noVehicle}`.replace(
    /[^\p{L}\p{N}]+/gu,
    '-',
  );
  const save = useMutation({
    mutationFn: () => download(`${name}.xlsx`, exportSafetyRecord, input),
  });
  const printing = useMutation({ mutationFn: () => print(printSafetyRecord, input) });
  const trips = lines.flatMap(({ trip }) => trip ?? []);
  const made = (check: 'belts' | 'emptyVan'): number => trips.filter((trip) => trip[check]).length;
  return (
    <>
      <Inline>
        <Text style={{ flexGrow: 1, flexShrink: 1, flexBasis: 300 }}>
          {t.totals(trips.length, made('belts'), made('emptyVan'), lines.length - trips.length)}
        </Text>
        <Button
          kind="primary"
          icon="download"
          label={t.download}
          busy={save.isPending}
          onPress={() => save.mutate()}
        />
        <Button
          icon="print"
          label={t.print}
          busy={printing.isPending}
          onPress={() => printing.mutate()}
        />
      </Inline>
      <ErrorBanner error={save.error ?? printing.error} />
    </>
  );
}

export function SafetyScreen(): ReactNode {
  const t = useText(safetyText);
  const words = useText(tripText);
  const current = quarterOf(seoulDay(useNow(HOUR)));
  const [quarter, setQuarter] = useState(current);
  const [chosenId, setChosenId] = useState<string | null>();

  const listing = useAnswer(listSafetyRecords, { query: { quarter } });
  const vehicles = (listing.data ?? []).map(({ vehicle }) => ({
    value: vehicle?.id ?? null,
    label: vehicle ? `${vehicle.name} ${vehicle.plate}`.trim() : t.noVehicle,
  }));
  const vehicle = vehicles.find(({ value }) => value === chosenId) ?? vehicles[0];
  const query = { quarter, vehicleId: vehicle?.value ?? undefined };
  const record = useAnswer(getSafetyRecord, { query }, { enabled: vehicle !== undefined });

  const quarters = Array.from({ length: QUARTERS_OFFERED }, (_, ago) => {
    const value = addQuarters(current, -ago);
    const { year, number } = partsOf(value);
    return { value, label: t.quarterName(year, number) };
  });

  const header = (
    <Column>
      <Inline gap={12}>
        <Select
          label={t.quarter}
          options={quarters}
          value={quarter}
          onChange={setQuarter}
          style={FIELD}
        />
        {vehicle && (
          <Select
            label={words.vehicle}
            options={vehicles}
            value={vehicle.value}
            onChange={setChosenId}
            style={FIELD}
          />
        )}
      </Inline>
      {vehicles.some(({ value }) => value === null) && (
        <Banner title={t.unassigned} message={t.unassignedAdvice} />
      )}
      {record.data && record.data.lines.length > 0 && <Outputs record={record.data} />}
    </Column>
  );
  const empty = (
    <Loaded<unknown> query={vehicle ? record : listing}>
      {() => (
        <Empty icon="shield" title={t.none} message={t.noneAdvice}>
          {!vehicle && (
            <Button label={t.addVehicle} onPress={() => router.navigate('/admin/academy')} />
          )}
        </Empty>
      )}
    </Loaded>
  );

  return (
    <Screen title={t.title} width="full" scroll={false}>
      <RecordTable lines={record.data?.lines ?? []} header={header} empty={empty} />
    </Screen>
  );
}
