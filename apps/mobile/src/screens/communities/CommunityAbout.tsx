import type { Row } from '@ngo/domain';
import { readHouseholdPoints } from '@ngo/offline';
import { DetailLines, Loaded, PointsMap, Stack, Text } from '@/components';
import { formatPoint } from '@/format';
import { useLocalQuery } from '@/hooks';
import { t } from '@/i18n';

const text = t.communities;

export function CommunityAbout({ community }: { community: Row<'communities'> }) {
  const { id, name, type, district, lat, lng, notes } = community;
  const points = useLocalQuery(readHouseholdPoints, id);
  return (
    <Stack>
      <Loaded inline query={points}>
        {({ households, total }) => (
          <>
            <PointsMap
              points={[
                ...households.map(({ lat, lng, head_name }) => ({ lat, lng, label: head_name })),
                { lat, lng, label: name, isCentre: true },
              ]}
            />
            <Text variant="small" color="muted">
              {text.mapped(households.length, total)}
            </Text>
          </>
        )}
      </Loaded>
      <DetailLines
        lines={[
          [text.type, text.types[type]],
          [text.district, district],
          [text.centre, formatPoint(community)],
          [text.notes, notes],
        ]}
      />
    </Stack>
  );
}
