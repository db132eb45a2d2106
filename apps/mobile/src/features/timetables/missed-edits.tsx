import {
  dismissMissedEdits,
  listMissedEdits,
  listTimetables,
  type MissedEdit,
} from '@pickup/core/contract/timetables';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer, useCall } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { timetablesText } from './text';

function MissedEditsSheet({
  edits,
  onClose,
}: {
  edits: MissedEdit[];
  onClose: () => void;
}): ReactNode {
  const t = useText(timetablesText);
  const common = useText(commonText);
  const { data: timetables = [] } = useAnswer(listTimetables);
  const dismissal = useCall(dismissMissedEdits);

  function dismiss(chosen: MissedEdit[]): void {
    const onSuccess = chosen.length === edits.length ? onClose : undefined;
    dismissal.mutate({ body: { ids: chosen.map(({ id }) => id) } }, { onSuccess });
  }

  function open({ day, routeId, name }: MissedEdit): void {
    onClose();
    const pathname = routeId ? '/admin/routes' : '/admin/students';
    router.push({ pathname, params: { day, search: name } });
  }

  function detailOf({ day, timetableId }: MissedEdit): string {
    const timetable = timetables.find(({ id }) => id === timetableId);
    return t.missedFrom(common.day(day), timetable ? t.nameOf(timetable) : '');
  }

  const footer = (
    <>
      <ErrorBanner error={dismissal.error} />
      {edits.length > 1 && <Button label={t.leaveAll} onPress={() => dismiss(edits)} />}
    </>
  );
  return (
    <Sheet title={t.missedCount(edits.length)} footer={footer} onClose={onClose}>
      <Text color="inkSoft">{t.missedAdvice}</Text>
      <View>
        {edits.map((edit) => (
          <Row
            key={edit.id}
            icon={edit.routeId ? 'route' : 'person'}
            title={edit.name}
            detail={detailOf(edit)}
            end={
              <Button
                label={t.leave}
                aria-label={`${t.leave}: ${edit.name}`}
                onPress={() => dismiss([edit])}
              />
            }
            onPress={() => open(edit)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Edits that will stop holding when a later plan begins. Shows nothing while there are none. */
export function MissedEditsBanner(): ReactNode {
  const t = useText(timetablesText);
  const { data: edits = [] } = useAnswer(listMissedEdits);
  const [open, setOpen] = useState(false);
  return (
    <>
      {edits.length > 0 && (
        <Banner icon="calendar" title={t.missedCount(edits.length)}>
          <Button label={t.review} onPress={() => setOpen(true)} />
        </Banner>
      )}
      {open && <MissedEditsSheet edits={edits} onClose={() => setOpen(false)} />}
    </>
  );
}
