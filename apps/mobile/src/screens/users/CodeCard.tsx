import { Card, Text } from '@/components';
import { t } from '@/i18n';

const text = t.users.code;

export function CodeCard({ code, email }: { code: string; email: string }) {
  return (
    <Card title={text.label} subtitle={text.explain(email)}>
      <Text variant="display" centered selectable>
        {code}
      </Text>
    </Card>
  );
}
