import { initiativeOptions } from '@ngo/offline';
import { PickerField, type FieldProps } from '@/components/form';
import { t } from '@/i18n';

type Props<Output> = Pick<FieldProps<Output>, 'control'> & { noneLabel?: string };

export function InitiativeField<Output>(props: Props<Output>) {
  return (
    <PickerField
      {...props}
      name="initiative_id"
      label={t.initiatives.initiative}
      table="initiatives"
      query={initiativeOptions}
      args={[]}
      optional
    />
  );
}
