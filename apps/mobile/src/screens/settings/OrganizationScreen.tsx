import { organizationBody } from '@ngo/domain';
import { Notice, toast } from '@/components';
import { FormScreen, useAppForm } from '@/components/form';
import { useLeaveGuard, useOnlineChange, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { OrganizationFields } from './OrganizationFields';

export function OrganizationScreen() {
  const { organization } = useSession();
  const navigation = useAppNavigation();
  const online = useOnlineChange();
  const form = useAppForm({
    schema: organizationBody,
    defaults: organization,
    async onSubmit(body) {
      await online((api) => api.call('PUT', '/organization', { body }));
      toast(t.settings.organization.saved);
      release();
      navigation.goBack();
    },
  });
  const release: () => void = useLeaveGuard(form.formState.isDirty);
  return (
    <FormScreen form={form}>
      <OrganizationFields control={form.control} />
      <Notice tone="neutral" message={t.settings.needsConnection} />
    </FormScreen>
  );
}
