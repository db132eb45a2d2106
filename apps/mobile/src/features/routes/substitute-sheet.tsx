import type { Route } from '@pickup/core/contract/roster-entities';
import { addSubstitute, removeSubstitute, type Substitute } from '@pickup/core/contract/routes';
import type { User } from '@pickup/core/contract/user';
import type { ReactNode } from 'react';
import { change, useCall } from '@/api/queries';
import { commonText, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { DayField } from '@/ui/day-field';
import { FormSheet } from '@/ui/form-sheet';
import { Row } from '@/ui/row';
import { useDayInView } from '@/ui/use-day-in-view';
import { useField } from '@/ui/use-field';
import { useForm } from '@/ui/use-form';
import { routesText } from './text';

export interface SubstituteSheetProps {
  route: Route;
  staff: readonly User[];
  substitutes: readonly Substitute[];
  onClose: () => void;
}

export function SubstituteSheet({
  route,
  staff,
  substitutes,
  onClose,
}: SubstituteSheetProps): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  const removal = useCall(removeSubstitute);
  const form = useForm(
    addSubstitute.body,
    { userId: '', day: useDayInView().day },
    async (body) => {
      await change(addSubstitute, { params: { id: route.id }, body });
      onClose();
    },
  );
  const others = staff.filter(({ id }) => !route.chaperoneIds.includes(id));

  return (
    <FormSheet
      title={`${route.name} · ${t.substitute}`}
      submitLabel={t.assign}
      form={form}
      onClose={onClose}
    >
      {substitutes.map(({ userId, userName, day }) => (
        <Row
          key={userId + day}
          icon="swap"
          title={userName}
          detail={common.day(day)}
          end={
            <IconButton
              icon="trash"
              label={`${common.delete}: ${userName} ${common.day(day)}`}
              onPress={() => removal.mutate({ params: { id: route.id, userId, day } })}
            />
          }
        />
      ))}
      <ErrorBanner error={removal.error} />
      <DayField label={t.day} {...useField(form, 'day')} />
      <Choice
        label={t.chaperones}
        hint={t.substituteAdvice}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        {...useField(form, 'userId')}
      />
    </FormSheet>
  );
}
