import type { Table, Values } from '@ngo/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { useRecord } from '@/hooks/useLocalQuery';
import { t } from '@/i18n';
import { space } from '@/theme';
import { Icon } from '../Icon';
import { useInputStyles } from '../Input';
import { Fill } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../buttons/Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerSheet, type PickerOption, type PickerSource } from './PickerSheet';

interface Props<Output, Args extends unknown[], Option extends PickerOption>
  extends FieldProps<Output>, PickerSource<Args, Option> {
  /** Where the chosen row's name is read. */
  table: Table;
  /** What an optional field reads when empty. */
  noneLabel?: string;
  /** What the field reads for a chosen row that has no name. */
  chosenLabel?: string;
  onPick?: (option: Option | null) => void;
}

/** Holds the id of a record chosen from a searchable sheet. */
export function PickerField<Output, Args extends unknown[], Option extends PickerOption>(
  props: Props<Output, Args, Option>,
) {
  const { control, name, label, hint, optional, table, query, args, empty, onPick } = props;
  const noneLabel = optional ? (props.noneLabel ?? t.form.none) : undefined;
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const { error } = fieldState;
  const input = useInputStyles();
  const [open, setOpen] = useState(false);
  const row: Values | null | undefined = useRecord(table, value).data;
  const shown = String(
    row?.name ??
      row?.head_name ??
      row?.title ??
      (row && props.chosenLabel) ??
      noneLabel ??
      t.form.choose,
  );
  return (
    <FieldFrame {...{ label, hint, optional, error }}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        style={[input.box, styles.box, error && input.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <Fill>
          <Text color={row ? 'onField' : 'placeholder'}>{shown}</Text>
        </Fill>
        <Icon name="chevron-down" color="placeholder" />
      </Touchable>
      {open && (
        <PickerSheet<Args, Option>
          {...{ value, noneLabel, query, args, empty }}
          title={label}
          onClose={() => setOpen(false)}
          onPick={(option) => {
            onChange(option?.id ?? null);
            onPick?.(option);
          }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { padding: space.md } });
