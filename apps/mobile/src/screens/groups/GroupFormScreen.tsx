import { setTicked, tickedMembers } from '@ngo/offline';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, MenuGroup, MenuRow, Sheet } from '@/components';
import { FormScreen, TextField } from '@/components/form';
import { useLocalQuery, useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';
import { space } from '@/theme';
import { MemberChecklist } from './MemberChecklist';

const text = t.groups;

/** Only what this form ticked or unticked is saved, so a colleague's changes are not undone. */
type Ticks = Record<string, boolean>;

export function GroupFormScreen() {
  const { id, communityId } = useParams('GroupForm');
  const [choosing, setChoosing] = useState(false);
  const form = useRecordForm({
    table: 'groups',
    id,
    defaults: { community_id: communityId, ticks: null },
    saved: text.saved,
    async save(editor, values, opened): Promise<string> {
      const ownerId = await editor.save('groups', values, opened);
      for (const [memberId, ticked] of Object.entries(ticks)) {
        await setTicked(editor, { ...checklist, ownerId }, memberId, ticked);
      }
      return ownerId;
    },
    opens: 'Group',
  });
  const { control } = form;
  const { field } = useController({ control, name: 'ticks' });
  const ticks: Ticks = field.value ?? {};
  const community: string = useWatch({ control, name: 'community_id' });
  const checklist = { table: 'group_members', ownerId: id ?? null } as const;
  const saved = useLocalQuery(tickedMembers, checklist).data ?? [];
  const chosen = new Set(
    [...saved, ...Object.keys(ticks)].filter((member) => ticks[member] ?? true),
  );
  useHeader({ title: id ? text.edit : text.add });

  return (
    <FormScreen form={form}>
      <TextField control={control} name="name" kind="name" label={text.name} />
      <TextField control={control} name="purpose" kind="multiline" label={text.purpose} optional />
      <MenuGroup>
        <MenuRow
          icon="account-multiple-check-outline"
          label={text.choose}
          description={text.chosen(chosen.size)}
          onPress={() => {
            Keyboard.dismiss();
            setChoosing(true);
          }}
        />
      </MenuGroup>
      <Sheet kind="list" title={text.choose} visible={choosing} onClose={() => setChoosing(false)}>
        <MemberChecklist
          communityId={community}
          checklist={checklist}
          unsaved={ticks}
          onTick={(member, ticked) => field.onChange({ ...ticks, [member]: ticked })}
        />
        <Button
          label={t.common.done}
          onPress={() => setChoosing(false)}
          style={{ margin: space.lg }}
        />
      </Sheet>
    </FormScreen>
  );
}
