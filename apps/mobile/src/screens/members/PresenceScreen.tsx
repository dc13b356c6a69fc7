import { useWatch } from 'react-hook-form';
import { optionsOf } from '@/components';
import { ChoiceField, DateField, FormScreen } from '@/components/form';
import { useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';

const text = t.members;

export function PresenceScreen() {
  const { id } = useParams('MemberPresence');
  const form = useRecordForm({
    table: 'members',
    id,
    saved: text.saved,
    save: (editor, { presence, presence_date: date }, opened) =>
      editor.save(
        'members',
        { presence, presence_date: presence === 'present' ? null : date },
        opened,
      ),
  });
  const { control, opened, formState } = form;
  const isGone = useWatch({ control, name: 'presence' }) !== 'present';
  useHeader({ title: opened?.name });
  return (
    <FormScreen form={form}>
      <ChoiceField
        control={control}
        name="presence"
        kind="radio"
        label={text.presence}
        options={optionsOf(text.presences)}
      />
      {(isGone || formState.errors.presence_date) && (
        <DateField
          control={control}
          name="presence_date"
          label={text.presenceDate}
          hint={text.presenceHint}
        />
      )}
    </FormScreen>
  );
}
