import {
  changeClass,
  listClassOptions,
  type ClassOption,
  type ClassRide,
} from '@pickup/core/contract/class-changes';
import type { Student } from '@pickup/core/contract/roster-entities';
import { listTimetables } from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { change, useAnswer } from '@/api/queries';
import { useMutation } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button, type ButtonProps } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { DayField } from '@/ui/day-field';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Empty, Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { classChangeText } from './class-change-text';
import { SHOWN_BY } from './shown-by';
import { exceptionsText } from './text';

interface ClassChangeProps {
  student: Pick<Student, 'id' | 'name'>;
  /** The day that is offered first. */
  day: Day;
}

function ClassChangeSheet(props: ClassChangeProps & { onClose: () => void }): ReactNode {
  const { student, onClose } = props;
  const t = useText(classChangeText);
  const { day: dayLabel } = useText(exceptionsText);
  const common = useText(commonText);
  const [day, setDay] = useState(props.day);
  const params = { id: student.id };
  const query = useAnswer(listClassOptions, { params, query: { day } });
  const moving = useMutation({
    mutationFn: ({ id }: ClassOption) =>
      change(changeClass, { params, body: { day, classId: id } }, [...SHOWN_BY, listClassOptions]),
    onSuccess(_, { name }) {
      onClose();
      toast(t.movedToClass(student.name, common.day(day), name));
    },
  });

  const describe = ({ direction, plannedTime, stopName, visitId, routeName }: ClassRide): string =>
    [
      `${common.direction[direction]} ${plannedTime ?? ''}`.trim(),
      stopName && (visitId ? stopName : t.offTheRoute(stopName)),
      routeName,
    ]
      .filter(Boolean)
      .join(' · ');

  function actionFor(option: ClassOption): ReactNode {
    if (option.rides.length === 0) return null;
    if (option.current) {
      return (
        <View>
          <Chip icon="check" tone="done" label={t.currentClass} />
        </View>
      );
    }
    return (
      <Button
        label={t.move}
        aria-label={`${t.move}: ${option.name}`}
        disabled={moving.isPending}
        onPress={() => moving.mutate(option)}
      />
    );
  }

  const rowOf = (option: ClassOption): ReactNode => (
    <Row
      key={option.id}
      title={`${option.name}  ${option.startTime}–${option.endTime}`}
      detail={option.rides.map(describe).join('\n') || t.noRidesForClass}
      end={actionFor(option)}
    />
  );

  return (
    <Sheet
      title={`${student.name} · ${t.otherClass}`}
      onClose={onClose}
      footer={moving.error && <ErrorBanner error={moving.error} />}
    >
      <DayField label={dayLabel} hint={t.otherClassHint} value={day} onChange={setDay} />
      <Loaded query={query}>
        {(options) =>
          options.length > 0 ? (
            <View>{options.map(rowOf)}</View>
          ) : (
            <Empty icon="calendar" title={t.noClasses} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

/** Moves a child to another class for a day. It shows only in an academy that keeps classes. */
export function ClassChangeButton({
  style,
  ...props
}: ClassChangeProps & Pick<ButtonProps, 'style'>): ReactNode {
  const t = useText(classChangeText);
  const [open, setOpen] = useState(false);
  const { data: timetables = [] } = useAnswer(listTimetables);
  if (timetables.every(({ classes }) => classes.length === 0)) return null;
  return (
    <>
      <Button icon="clock" label={t.otherClass} style={style} onPress={() => setOpen(true)} />
      {open && <ClassChangeSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
