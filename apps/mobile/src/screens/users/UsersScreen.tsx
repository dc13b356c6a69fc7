import { listUsers } from '@ngo/offline';
import { useState } from 'react';
import {
  AddButton,
  Card,
  NoMatches,
  Notice,
  PagedList,
  Pill,
  Screen,
  SearchField,
} from '@/components';
import { useNow, useOnlineQuery, usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { deviceLines, fetchDevices, isSilent } from './devices';
import { UserStatusPill } from './UserStatusPill';

const text = t.users;

export function UsersScreen() {
  const { navigate } = useAppNavigation();
  const { now } = useNow();
  const [search, setSearch] = useState('');
  const list = usePagedQuery(listUsers, search);
  const devices = useOnlineQuery(fetchDevices);
  const retry = { label: t.common.retry, onPress: devices.retry };
  return (
    <Screen
      scroll={false}
      floating={<AddButton label={text.invite} onPress={() => navigate('UserInvite')} />}
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        toolbar={<SearchField label={text.search} value={search} onChange={setSearch} />}
        header={
          !!devices.error && <Notice tone="neutral" message={text.devices.unknown} action={retry} />
        }
        empty={<NoMatches />}
        renderItem={(user) => {
          const own = devices.data?.filter(({ user_id }) => user_id === user.id);
          const silent = user.status === 'active' && own && isSilent(own, now);
          return (
            <Card
              title={user.name}
              subtitle={t.settings.roles[user.role]}
              pill={
                silent ? (
                  <Pill label={text.devices.silent} tone="warning" />
                ) : (
                  <UserStatusPill user={user} />
                )
              }
              lines={[
                [text.communities, user.role === 'admin' ? text.allCommunities : user.communities],
                ...(own ? deviceLines(own, now) : []),
              ]}
              onPress={() => navigate('User', { id: user.id })}
            />
          );
        }}
      />
    </Screen>
  );
}
