import { t } from '@/i18n';
import { Icon } from './Icon';
import { IconButton } from './buttons/IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  return (
    <Input
      round
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={120}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color="placeholder" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            color="placeholder"
            label={t.common.clearSearch}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
