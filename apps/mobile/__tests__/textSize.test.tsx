import { act, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Dimensions } from 'react-native';
import { Pinned, Text } from '@/components';
import { DateField } from '@/components/form';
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

function BirthDate() {
  const { control } = useForm();
  return <DateField control={control} name="born" label="Birth date" hint="If it is known." />;
}

test('a date field’s example is its placeholder, and at 200% a line that can wrap', () => {
  const renderAt = (fontScale) => {
    act(() => Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } }));
    render(<BirthDate />, { wrapper: ThemeProvider });
  };
  renderAt(1);
  expect(screen.getByPlaceholderText('Such as 25 Mar 1990')).toBeOnTheScreen();
  renderAt(2);
  expect(screen.queryByPlaceholderText('Such as 25 Mar 1990')).toBeNull();
  expect(screen.getByText('Such as 25 Mar 1990 If it is known.')).toBeOnTheScreen();
});
