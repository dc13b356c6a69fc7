import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { t } from '@/i18n';
import { radius, space } from '@/theme';
import { Button } from '../buttons/Button';
import { Row } from '../layout';
import { Text } from '../Text';
import { Pinned } from '../textSize';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves a single button, for a message that only needs reading. */
  cancelLabel?: string | null;
  danger?: boolean;
}

type Asked = Question & { answer: (confirmed: boolean) => void };

const ConfirmContext = createContext<((question: Question) => Promise<boolean>) | null>(null);

/** `if (await confirm({ … }))` asks before anything final. */
export function useConfirm() {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider.');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Asked | null>(null);
  const confirm = useCallback(async (question: Question) => {
    Keyboard.dismiss();
    const confirmed = await new Promise<boolean>((answer) => setAsked({ ...question, answer }));
    setAsked(null);
    return confirmed;
  }, []);
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <ConfirmDialog {...asked} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({ title, message, confirmLabel, cancelLabel, danger, answer }: Asked) {
  const cancel = () => answer(false);
  const dialog = (
    <Dialog visible onDismiss={cancel} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </ScrollView>
      <Pinned>
        <Row wrap style={styles.buttons}>
          {cancelLabel !== null && (
            <Button variant="text" label={cancelLabel ?? t.common.cancel} onPress={cancel} />
          )}
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </Row>
      </Pinned>
    </Dialog>
  );
  // A browser needs the modal to trap the focus; iOS cannot open one while a sheet's is closing.
  return Platform.OS === 'web' ? (
    <Modal transparent aria-label={title} onRequestClose={cancel}>
      {dialog}
    </Modal>
  ) : (
    <Portal>{dialog}</Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    borderRadius: radius.sheet,
  },
  content: { gap: space.md, paddingHorizontal: space.xl },
  buttons: { justifyContent: 'flex-end', padding: space.lg },
});
