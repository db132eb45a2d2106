import { addClosure, type Holiday } from '@pickup/core/contract/academy';
import type { Day } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { changeEach } from '@/api/change-each';
import { commonText, useText } from '@/text';
import { Checkbox } from '@/ui/checkbox';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { academyText } from './text';

interface HolidaysSheetProps {
  holidays: readonly Holiday[];
  onClose: () => void;
}

export function HolidaysSheet({ holidays, onClose }: HolidaysSheetProps): ReactNode {
  const t = useText(academyText);
  const common = useText(commonText);
  const [openDays, setOpenDays] = useState<Day[]>([]);
  const closing = holidays.filter(({ day }) => !openDays.includes(day));
  const closures = closing.map(({ day }) => ({ body: { fromDay: day, toDay: day } }));
  return (
    <ConfirmSheet
      title={t.holidays}
      message={t.holidaysAdvice}
      confirmLabel={t.closeDays(closing.length)}
      onConfirm={() => changeEach(addClosure, closures)}
      onClose={onClose}
    >
      <View>
        {holidays.map(({ day, name }) => (
          <Checkbox
            key={day}
            label={`${common.day(day)}  ${name}`}
            checked={!openDays.includes(day)}
            onChange={(closed) =>
              setOpenDays(closed ? openDays.filter((it) => it !== day) : [...openDays, day])
            }
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
