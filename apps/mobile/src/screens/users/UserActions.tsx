import { invitationReply, type Row } from '@ngo/domain';
import { useState } from 'react';
import { MenuGroup, MenuRow, toast, useConfirm } from '@/components';
import { useAction, useOnlineChange } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { CodeCard } from './CodeCard';

const text = t.users;

export function UserActions({ user }: { user: Row<'users'> }) {
  const { id } = user;
  const { navigate } = useAppNavigation();
  const online = useOnlineChange();
  const confirm = useConfirm();
  const [code, setCode] = useState<string>();

  const renewCode = useAction(async () => {
    const { question, warning, renew } = text.code;
    if (!(await confirm({ title: question, message: warning, confirmLabel: renew }))) return;
    const renewed = await online((api) =>
      api.call('POST', `/users/${id}/code`, { body: {}, reply: invitationReply }),
    );
    setCode(renewed.code);
  });
  const deactivate = useAction(async () => {
    const question = { title: text.deactivateQuestion(user.name), message: text.deactivateWarning };
    if (!(await confirm({ ...question, confirmLabel: text.deactivate, danger: true }))) return;
    await online((api) => api.call('POST', `/users/${id}/deactivate`, { body: {} }));
    setCode(undefined);
    toast(text.deactivated);
  });
  const reactivate = useAction(async () => {
    await online((api) => api.call('POST', `/users/${id}/reactivate`, { body: {} }));
    toast(text.reactivated);
  });

  const isDeactivated = user.status === 'deactivated';
  return (
    <>
      {code !== undefined && !isDeactivated && <CodeCard code={code} email={user.email} />}
      <MenuGroup>
        {user.role === 'field' && (
          <MenuRow
            icon="map-marker-multiple-outline"
            label={text.assign}
            onPress={() => navigate('UserCommunities', { id })}
          />
        )}
        <MenuRow
          icon="pencil-outline"
          label={text.edit}
          onPress={() => navigate('UserForm', { id })}
        />
        {!isDeactivated && (
          <MenuRow
            icon="key-outline"
            label={text.code.renew}
            trailing={null}
            onPress={renewCode.run}
          />
        )}
        {isDeactivated ? (
          <MenuRow
            icon="account-check-outline"
            label={text.reactivate}
            trailing={null}
            onPress={reactivate.run}
          />
        ) : (
          <MenuRow
            danger
            icon="account-off-outline"
            label={text.deactivate}
            trailing={null}
            onPress={deactivate.run}
          />
        )}
      </MenuGroup>
    </>
  );
}
