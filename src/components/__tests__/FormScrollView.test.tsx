import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { createTheme, space } from '../../theme';
import { FormScrollView } from '../FormScrollView';
import { TextField } from '../TextField';

const FIELD_TOP = 500;
const FIELD_HEIGHT = 100;

function resizeViewport(height) {
  return fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(async () => {
  ScrollView.prototype.scrollTo.mockClear();
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, FIELD_TOP, 320, FIELD_HEIGHT),
  );
  ScrollView.prototype.getInnerViewRef.mockReturnValue({});
  await render(
    <ThemeProvider theme={createTheme('dark', 'green')}>
      <FormScrollView testID="form">
        <TextField label="Note" />
      </FormScrollView>
    </ThemeProvider>,
  );
  await fireEvent(screen.getByLabelText('Note'), 'focus');
});

test('scrolls to a focused field that the keyboard covers', async () => {
  await resizeViewport(300);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: FIELD_TOP + FIELD_HEIGHT + space.x3 - 300,
    animated: true,
  });
});

test('does not scroll when the focused field is visible', async () => {
  await resizeViewport(700);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('does not scroll to a field that lost focus', async () => {
  await fireEvent(screen.getByLabelText('Note'), 'blur');

  await resizeViewport(300);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
