import { AlertTimes, getAlertTimes, setAlertTimes } from '@pickup/core/contract/alerts';
import type { Versioned } from '@pickup/core/contract/version';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { change, useAnswer } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form-sheet';
import { Inline, Section } from '@/ui/layout';
import { MinutesField } from '@/ui/minutes-field';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useEditForm } from '@/ui/use-edit-form';
import { alertText } from './text';

/** The other is set with the ladder. */
const NAMES = AlertTimes.omit({ escalation: true }).keyof().options;

function TimesSheet({
  times,
  onClose,
}: {
  times: Versioned<AlertTimes>;
  onClose: () => void;
}): ReactNode {
  const t = useText(alertText);
  const { saved } = useText(commonText);
  const form = useEditForm(AlertTimes, {
    saved: times,
    draftOf: ({ version, ...minutes }) => minutes,
    reload: () => call(getAlertTimes),
    save: (body) => change(setAlertTimes, { body }),
    onSaved() {
      onClose();
      toast(saved);
    },
  });
  return (
    <FormSheet title={t.times} form={form} submitLabel={t.saveTimes} onClose={onClose}>
      <Inline gap={12} style={{ alignItems: 'flex-start' }}>
        {NAMES.map((name) => (
          <MinutesField
            key={name}
            form={form}
            name={name}
            label={t.time[name]}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 }}
          />
        ))}
      </Inline>
    </FormSheet>
  );
}

/** A whole section, with its title. */
export function AlertTimesForm(): ReactNode {
  const t = useText(alertText);
  const { edit } = useText(commonText);
  const query = useAnswer(getAlertTimes);
  const [editing, setEditing] = useState(false);
  return (
    <Section
      title={t.times}
      action={
        <Button
          icon="edit"
          label={edit}
          aria-label={`${edit}: ${t.times}`}
          onPress={() => setEditing(true)}
        />
      }
    >
      <Text variant="small" color="inkSoft">
        {t.timesAbout}
      </Text>
      <Loaded query={query}>
        {(times) =>
          NAMES.map((name) => (
            <Inline key={name}>
              <Text style={{ flex: 1 }}>{t.time[name]}</Text>
              <Text variant="strong">{times[name]}</Text>
            </Inline>
          ))
        }
      </Loaded>
      {editing && query.data && <TimesSheet times={query.data} onClose={() => setEditing(false)} />}
    </Section>
  );
}
