import { POOR_ACCURACY_METRES } from '@ngo/domain';
import { useState } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { readPosition, type LocationFailure } from '@/platform/location';
import { useRoom } from '@/theme';
import { Button } from '../buttons/Button';
import { Row, Stack } from '../layout';
import { Notice } from '../feedback/Notice';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { TextField } from './TextField';

const text = t.form.location;

interface Props<Output> {
  /** A form with `lat` and `lng`. If it has `gps_accuracy_m`, that is kept up to date too. */
  form: UseFormReturn<FieldValues, unknown, Output>;
  label: string;
}

export function LocationField<Output>(props: Props<Output>) {
  const { control, setValue, getValues } = props.form;
  const [reading, setReading] = useState<number | LocationFailure | 'busy' | null>(null);
  const { largeText } = useRoom();
  const stored = useWatch({ control, name: 'gps_accuracy_m' });
  const metres = Math.ceil(Number(stored ?? reading));

  const keepAccuracy = (accuracy: number | null) => {
    setReading(accuracy);
    if ('gps_accuracy_m' in getValues()) {
      setValue('gps_accuracy_m', accuracy, { shouldDirty: true });
    }
  };

  const locate = async () => {
    setReading('busy');
    const position = await readPosition();
    if (typeof position === 'string') return setReading(position);
    setValue('lat', position.latitude.toFixed(6), { shouldDirty: true });
    setValue('lng', position.longitude.toFixed(6), { shouldDirty: true });
    keepAccuracy(position.accuracy ? Math.ceil(position.accuracy) : null);
  };

  const coordinate = (name: string, label: string) => (
    <View style={[styles.coordinate, largeText && styles.whole]}>
      <TextField
        {...{ control, name, label }}
        kind="signed"
        onChangeText={() => keepAccuracy(null)}
      />
    </View>
  );

  return (
    <FieldFrame label={props.label} optional error={undefined}>
      <Stack>
        <Button
          variant="tonal"
          icon="crosshairs-gps"
          label={text.use}
          busy={reading === 'busy'}
          onPress={locate}
        />
        {typeof reading === 'string' && reading !== 'busy' && (
          <Notice tone="warning" message={text[reading]} />
        )}
        <Row wrap gap="md" style={styles.coordinates}>
          {coordinate('lat', text.latitude)}
          {coordinate('lng', text.longitude)}
        </Row>
        {metres > POOR_ACCURACY_METRES && (
          <Notice tone="warning" message={text.poorAccuracy(metres)} />
        )}
        {metres > 0 && metres <= POOR_ACCURACY_METRES && (
          <Text variant="small" color="muted">
            {text.accuracy(metres)}
          </Text>
        )}
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  coordinates: { alignItems: 'flex-start' },
  coordinate: { flexGrow: 1, flexBasis: 130 },
  whole: { flexBasis: '100%' },
});
