import {
  previewTimetableMessages,
  sendTimetableMessages,
} from '@pickup/core/contract/announcements';
import type { Day } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { change, useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { DayField } from '@/ui/day-field';
import { Text } from '@/ui/text';
import { MailingSheet } from './mailing-sheet';
import { announcementText } from './text';

function TimetableSheet({ firstDay, onClose }: { firstDay: Day; onClose: () => void }): ReactNode {
  const t = useText(announcementText);
  const [fromDay, setFromDay] = useState(firstDay);
  const preview = useAnswer(previewTimetableMessages, { query: { fromDay } }, { gcTime: 0 });
  return (
    <MailingSheet
      title={t.timetable}
      preview={preview}
      send={() => change(sendTimetableMessages, { body: { fromDay } })}
      onSent={onClose}
      onClose={onClose}
    >
      <Text color="inkSoft">{t.timetableHint}</Text>
      <DayField label={t.fromDay} value={fromDay} onChange={setFromDay} />
    </MailingSheet>
  );
}

export function TellTimetableButton({ firstDay }: { firstDay: Day }): ReactNode {
  const t = useText(announcementText);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon="message" label={t.timetable} onPress={() => setOpen(true)} />
      {open && <TimetableSheet firstDay={firstDay} onClose={() => setOpen(false)} />}
    </>
  );
}
