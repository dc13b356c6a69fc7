import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { CheckRow } from '../choices/CheckRow';
import { ChipGroup, type Option } from '../choices/ChipGroup';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface Props<Output> extends FieldProps<Output> {
  options: readonly (Option<string | null> & { description?: string })[];
  /** Chips suit a few short words; radios suit longer labels and descriptions. */
  kind?: 'chips' | 'radio';
}

export function ChoiceField<Output>(props: Props<Output>) {
  const { control, name, options, kind = 'chips', ...caption } = props;
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  return (
    <FieldFrame {...caption} error={fieldState.error}>
      {kind === 'chips' ? (
        <ChipGroup label={caption.label} options={options} value={value} onChange={onChange} />
      ) : (
        <View role="radiogroup" aria-label={caption.label}>
          {options.map((option) => (
            <CheckRow
              key={String(option.value)}
              role="radio"
              label={option.label}
              description={option.description}
              checked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
}
