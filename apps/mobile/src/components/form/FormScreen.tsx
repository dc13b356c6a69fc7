import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { useRoom } from '@/theme';
import { Button } from '../buttons/Button';
import { Row, Stack } from '../layout';
import { Loaded, type Loadable } from '../feedback/Loaded';
import { Notice } from '../feedback/Notice';
import { Screen } from '../Screen';
import { Text } from '../Text';
import type { AppForm } from './useAppForm';

interface SubmitProps {
  form: Pick<AppForm, 'submit' | 'busy' | 'blocked' | 'failure'>;
  submitLabel?: string;
  /** A second way to submit, such as "Save and add another". */
  secondary?: { label: string; onPress: () => unknown } | false;
}

/** The save button, with the reason when saving is blocked or has failed. */
export function SubmitBar({ form, submitLabel = t.form.save, secondary }: SubmitProps) {
  const { submit, busy, blocked, failure } = form;
  const { wide } = useRoom();
  return (
    <Stack gap="sm">
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      {blocked && (
        <Text variant="caption" color="muted" centered>
          {t.form.fixErrors}
        </Text>
      )}
      {/* One line of buttons leaves the fields their room above the keyboard. */}
      <Row style={styles.buttons}>
        {secondary && (
          <Button variant="tonal" {...secondary} disabled={blocked || busy} style={styles.button} />
        )}
        <Button
          label={submitLabel}
          onPress={submit}
          disabled={blocked}
          busy={busy}
          style={[styles.button, wide ? styles.wide : styles.main]}
        />
      </Row>
    </Stack>
  );
}

interface Props extends SubmitProps {
  form: SubmitProps['form'] & { opening?: Loadable<unknown> };
  children: ReactNode;
}

export function FormScreen({ children, ...submit }: Props) {
  const { wide } = useRoom();
  const screen = (
    <Screen footer={<SubmitBar {...submit} />}>
      <Stack gap="lg" style={wide && styles.fields}>
        {children}
      </Stack>
    </Screen>
  );
  const { opening } = submit.form;
  return opening ? <Loaded query={opening}>{() => screen}</Loaded> : screen;
}

const styles = StyleSheet.create({
  fields: { maxWidth: 560 },
  buttons: { alignItems: 'stretch' },
  button: { flexGrow: 1, flexShrink: 1 },
  main: { flexShrink: 0, minWidth: 88, maxWidth: '100%' },
  wide: { minWidth: 160 },
});
