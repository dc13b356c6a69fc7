import { StyleSheet } from 'react-native';
import { radius, raisedShadow, space } from '@/theme';
import { Button, type ButtonProps } from './Button';

/** Room to leave under scrolling content, so that its end can be read above the button. */
export const floatingButtonClearance = 104;

export function AddButton(props: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>) {
  return <Button icon="plus" {...props} style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    maxWidth: '90%',
    minHeight: 56,
    borderRadius: radius.sheet,
    boxShadow: raisedShadow,
  },
});
