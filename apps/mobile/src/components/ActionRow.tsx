import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Row } from './layout';

/** Buttons that share a line while they fit. They are tonal unless they say otherwise. */
export function ActionRow({ actions }: { actions: (ButtonProps | false)[] }) {
  return (
    <Row wrap>
      {actions.map(
        (action) =>
          action && <Button key={action.label} variant="tonal" {...action} style={styles.button} />,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
