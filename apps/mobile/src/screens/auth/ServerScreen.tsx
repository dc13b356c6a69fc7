import type { Client } from '@ngo/offline';
import * as z from 'zod';
import { SubmitBar, TextField, useAppForm } from '@/components/form';
import { blameField } from '@/describeError';
import { t } from '@/i18n';
import { BrandScreen } from './BrandScreen';

const text = t.auth.server;
const schema = z.object({ address: z.string() });

interface Props {
  client: Client;
  current: string | undefined;
  onChoose: (server: string) => void;
}

export function ServerScreen({ client, current = '', onChoose }: Props) {
  async function check(address: string) {
    const api = client.apiAt(address);
    await api.call('GET', '/health');
    onChoose(api.server);
  }
  const form = useAppForm({
    schema,
    defaults: { address: current },
    onSubmit: ({ address }) => check(address).catch(blameField('address', 'bad_address')),
  });
  return (
    <BrandScreen title={text.title} message={text.message}>
      <TextField
        control={form.control}
        name="address"
        kind="url"
        label={text.address}
        placeholder={text.placeholder}
        onSubmitEditing={form.submit}
      />
      <SubmitBar form={form} submitLabel={text.submit} />
    </BrandScreen>
  );
}
