import { useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components';
import { t } from '@/i18n';
import type { CalendarButtonProps } from './CalendarButton';

export function CalendarButton({ day, onPick }: CalendarButtonProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <IconButton
        icon="calendar-month-outline"
        label={t.form.openCalendar}
        onPress={() => input.current?.showPicker()}
      />
      <input
        ref={input}
        type="date"
        value={day ?? ''}
        onChange={(event) => onPick(event.target.value)}
        style={{ position: 'absolute', right: 0, bottom: 0, visibility: 'hidden' }}
      />
    </View>
  );
}
