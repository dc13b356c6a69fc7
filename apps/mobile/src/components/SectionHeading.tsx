import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './buttons/Button';
import { Row } from './layout';
import { Text } from './Text';

export function SectionHeading({ title, action }: { title: string; action?: ButtonProps | false }) {
  return (
    <Row wrap>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
