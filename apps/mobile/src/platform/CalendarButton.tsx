import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, IconButton, Sheet } from '@/components';
import { t } from '@/i18n';

export interface CalendarButtonProps {
  title: string;
  /** The day to open on, as YYYY-MM-DD. Today when null. */
  day: string | null;
  onPick: (day: string) => void;
}

export function CalendarButton({ title, day, onPick }: CalendarButtonProps) {
  const [shown, setShown] = useState<Date | null>(null);
  const pick = (date: Date) => {
    setShown(null);
    onPick(format(date, 'yyyy-MM-dd'));
  };
  const open = () => {
    const value = day ? parseISO(day) : new Date();
    if (Platform.OS === 'ios') setShown(value);
    else DateTimePickerAndroid.open({ value, onValueChange: (_, date) => pick(date) });
  };
  return (
    <>
      <IconButton icon="calendar-month-outline" label={t.form.openCalendar} onPress={open} />
      {shown && (
        <Sheet visible title={title} onClose={() => setShown(null)}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={shown}
            onValueChange={(_, date) => setShown(date)}
          />
          <Button label={t.common.done} onPress={() => pick(shown)} />
        </Sheet>
      )}
    </>
  );
}
