import { firstRequests } from '@ngo/offline';
import { Loaded, SectionHeading, Stack, Text } from '@/components';
import { useLocalQuery, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { RequestCard } from './RequestCard';

const text = t.requests;
const SHOWN = 3;

export function MyOpenRequests() {
  const { user } = useSession();
  const { push } = useAppNavigation();
  const query = useLocalQuery(firstRequests, SHOWN + 1, { status: 'active', ownedBy: user.id });
  const seeAll = { label: text.seeAll, onPress: () => push('Requests', { mine: 'yes' }) };
  return (
    <Loaded inline query={query}>
      {(requests) => (
        <Stack>
          <SectionHeading title={text.mine} action={requests.length > SHOWN && seeAll} />
          {requests.length === 0 && <Text color="muted">{text.mineEmpty}</Text>}
          {requests.slice(0, SHOWN).map((request) => (
            <RequestCard key={request.id} request={request} />
          ))}
        </Stack>
      )}
    </Loaded>
  );
}
