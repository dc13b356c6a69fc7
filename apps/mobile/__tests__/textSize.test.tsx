import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Pinned, Text } from '@/components';
import { ThemeProvider } from '@/theme';

test('at 200% the phone enlarges content, and a pinned bar stops short, lines included', () => {
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale: 2 } });
  render(
    <ThemeProvider>
      <Text>Content</Text>
      <Pinned>
        <Text>Bar</Text>
      </Pinned>
    </ThemeProvider>,
  );
  expect(screen.getByText('Content')).toHaveProp('allowFontScaling', true);
  expect(screen.getByText('Content')).toHaveStyle({ fontSize: 16, lineHeight: 24 });
  expect(screen.getByText('Bar')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('Bar')).toHaveStyle({ fontSize: 16 * 1.35, lineHeight: 24 * 1.35 });
});
