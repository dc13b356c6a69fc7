import type { Shown } from '@ngo/offline';
import { Avatar, MenuRow, UnsentMark } from '@/components';
import { useNow } from '@/hooks';
import { useAppNavigation } from '@/navigation';
import { describeMember } from './describeMember';

export function MemberRow({ member }: { member: Shown<'members'> }) {
  const { push } = useAppNavigation();
  const { today } = useNow();
  return (
    <MenuRow
      label={member.name}
      description={describeMember(member, today)}
      leading={<Avatar name={member.name} />}
      trailing={member.sync_mark ? <UnsentMark row={member} /> : undefined}
      onPress={() => push('Member', { id: member.id })}
    />
  );
}
