import { useController } from 'react-hook-form';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { touchTarget } from '@/theme';
import { Row } from '../layout';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function SwitchField<Output>(props: FieldProps<Output>) {
  const { control, name, label, hint } = props;
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  return (
    <FieldFrame label="" hint={hint} error={fieldState.error}>
      <Row>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onChange(!value)} style={styles.label}>
          <Text>{label}</Text>
        </Pressable>
        <Switch aria-label={label} value={Boolean(value)} onValueChange={onChange} />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: touchTarget, justifyContent: 'center' },
});
