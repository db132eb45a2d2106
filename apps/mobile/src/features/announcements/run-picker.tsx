import type { DayNews, RunNews } from '@pickup/core/contract/announcements';
import { vanOf } from '@pickup/core/runs/trip-rules';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '@/text';
import { Checkbox } from '@/ui/checkbox';
import { Select } from '@/ui/select';
import { byDeparture, idsOf } from './group-runs';
import { announcementText } from './text';

const EVERY_VAN = 'every';

interface RunPickerProps extends Pick<DayNews, 'runs' | 'vehicles'> {
  chosen: readonly string[];
  onChange: (routeIds: string[]) => void;
}

/** Chooses a run, a van's runs or everyone's, by when they leave. */
export function RunPicker({ runs, vehicles, chosen, onChange }: RunPickerProps): ReactNode {
  const t = useText(announcementText);
  const [van, setVan] = useState(EVERY_VAN);
  const vanNames = new Map(
    runs.map((run) => [
      vanOf(run),
      vehicles.find(({ id }) => id === run.vehicleId)?.name ?? run.routeName,
    ]),
  );
  const vans = Array.from(vanNames, ([value, label]) => ({ value, label })).sort((a, b) =>
    a.label.localeCompare(b.label, 'ko', { numeric: true }),
  );
  const offered = runs.filter((run) => van === EVERY_VAN || vanOf(run) === van);

  function labelOf([first, ...others]: RunNews[]): string {
    const name = others.length > 0 ? t.runCount(others.length + 1) : first?.routeName;
    return [first?.departureTime, name].filter(Boolean).join('  ');
  }

  function box(label: string, routeIds: string[]): ReactNode {
    const rest = chosen.filter((id) => !routeIds.includes(id));
    return (
      <Checkbox
        key={routeIds.join()}
        label={label}
        checked={routeIds.every((id) => chosen.includes(id))}
        onChange={(checked) => onChange(checked ? [...rest, ...routeIds] : rest)}
      />
    );
  }

  return (
    <>
      {vans.length > 1 && (
        <Select
          label={t.van}
          options={[{ value: EVERY_VAN, label: t.everyVan }, ...vans]}
          value={van}
          onChange={(other) => {
            setVan(other);
            onChange([]);
          }}
        />
      )}
      <View>
        {box(t.everyRun, idsOf(offered))}
        {byDeparture(offered).map((together) => box(labelOf(together), idsOf(together)))}
      </View>
    </>
  );
}
