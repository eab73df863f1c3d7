import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { renderWithProviders } from '@/testing';

import { Sheet } from './Sheet';

function createSheet(visible: boolean) {
  return <Sheet visible={visible} title="Vet visit" onClose={jest.fn()} />;
}

test('hiding a sheet dismisses its modal', () => {
  const dismiss = jest.spyOn((BottomSheetModal as any).prototype, 'dismiss');
  const view = renderWithProviders(createSheet(true));

  view.rerender(createSheet(false));

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('the keyboard scrolls the focused input and its label to the top of the sheet', () => {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  const input = { measureLayout: (_content: unknown, onMeasure: Function) => onMeasure(0, 500) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never);
  renderWithProviders(createSheet(true));

  act(() => {
    for (const [eventName, listener] of addListener.mock.calls) {
      if (eventName === 'keyboardDidShow') listener({ endCoordinates: { height: 300 } } as never);
    }
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 468 });
});
