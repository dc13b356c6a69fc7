import { StyleSheet } from 'react-native';
import { useRoom } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Row } from '../layout';

/** Buttons that share a line while they fit. They are tonal unless they say otherwise. */
export function ActionRow({ actions }: { actions: (ButtonProps | false)[] }) {
  const { wide } = useRoom();
  return (
    <Row wrap>
      {actions.map(
        (action) =>
          action && (
            <Button key={action.label} variant="tonal" {...action} style={!wide && styles.button} />
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
