import { MenuGroup, MenuRow } from '@/components';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

export function FindFamilyRow() {
  const { navigate } = useAppNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon="magnify"
        label={t.families.title}
        description={t.families.searchHint}
        onPress={() => navigate('FamilySearch')}
      />
    </MenuGroup>
  );
}
