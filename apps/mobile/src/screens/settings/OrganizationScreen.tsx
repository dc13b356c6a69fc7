import { organizationBody } from '@ngo/domain';
import { Notice } from '@/components';
import { FormScreen } from '@/components/form';
import { useOnlineForm, useSession } from '@/hooks';
import { t } from '@/i18n';
import { OrganizationFields } from './OrganizationFields';

export function OrganizationScreen() {
  const form = useOnlineForm({
    schema: organizationBody,
    defaults: useSession().organization,
    send: (api, body) => api.call('PUT', '/organization', { body }),
    saved: t.settings.organization.saved,
  });
  return (
    <FormScreen form={form}>
      <OrganizationFields control={form.control} />
      <Notice tone="neutral" message={t.settings.needsConnection} />
    </FormScreen>
  );
}
