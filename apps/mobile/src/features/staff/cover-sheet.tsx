import type { Route } from '@pickup/core/contract/roster-entities';
import { coverDay } from '@pickup/core/contract/routes';
import type { User } from '@pickup/core/contract/user';
import { addDays, weekdayOf, type Day } from '@pickup/core/seoul-time';
import { departureOn } from '@pickup/core/timetable/times';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCall } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { DayChoice } from '@/ui/day-choice';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { staffText } from './text';
import { useDuties } from './use-duties';

interface CoverSheetProps {
  absent: User;
  colleagues: readonly User[];
  today: Day;
  onClose: () => void;
}

/** Hands all of one chaperone's day to a colleague. */
export function CoverSheet({ absent, colleagues, today, onClose }: CoverSheetProps): ReactNode {
  const t = useText(staffText);
  const common = useText(commonText);
  const [day, setDay] = useState(today);
  const dutiesOf = useDuties(day);
  const covering = useCall(coverDay);

  function summaryOf(routes: Route[]): string {
    if (routes.length === 0) return t.noRoute;
    const times = routes.flatMap((route) => departureOn(route, weekdayOf(day)) ?? []).sort();
    const hours = [...new Set([times[0], times.at(-1)])].join(' – ');
    return [t.routeCount(routes.length), hours].filter(Boolean).join(' · ');
  }

  function handTo({ id: userId, name }: User): void {
    function onSuccess({ routeIds }: { routeIds: string[] }): void {
      onClose();
      toast(t.covered(common.day(day), name, routeIds.length));
    }
    covering.mutate({ body: { absentId: absent.id, userId, day } }, { onSuccess });
  }

  return (
    <Sheet
      title={`${absent.name} · ${t.cover}`}
      footer={covering.error && <ErrorBanner error={covering.error} />}
      onClose={onClose}
    >
      <DayChoice
        label={t.dayOff}
        options={[
          { value: today, label: t.today },
          { value: addDays(today, 1), label: t.tomorrow },
        ]}
        value={day}
        onChange={setDay}
      />
      <Banner
        tone="neutral"
        icon="route"
        title={common.day(day)}
        message={dutiesOf ? summaryOf(dutiesOf(absent.id)) : common.loading}
      />
      <View>
        <Text variant="label">{t.whoCovers}</Text>
        {colleagues.map((colleague) => (
          <Row
            key={colleague.id}
            title={colleague.name}
            detail={dutiesOf ? summaryOf(dutiesOf(colleague.id)) : common.loading}
            end={
              <Button
                label={t.handOver}
                aria-label={`${t.handOver}: ${colleague.name}`}
                disabled={covering.isPending}
                onPress={() => handTo(colleague)}
              />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
