import { seoulDay, seoulMoment, type Day } from '@pickup/core/seoul-time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { commonText, useText } from '@/text';
import { PickerField, type FieldProps } from './field';

export interface DayFieldProps extends FieldProps {
  value: Day;
  onChange: (day: Day) => void;
}

export function DayField({ value, onChange, ...field }: DayFieldProps): ReactNode {
  const t = useText(commonText);
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField {...field} shown={t.day(value)} icon="calendar" onPress={() => setOpen(!open)} />
      {open && (
        <DateTimePicker
          value={seoulMoment(value, '12:00')}
          timeZoneName="Asia/Seoul"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(false);
            onChange(seoulDay(date));
          }}
        />
      )}
    </>
  );
}
