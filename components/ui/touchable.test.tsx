import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '@/components/ui/touchable';
import { createInputEvents, InputEventsContext } from '@/context/input-events-context';

const FIRST_TOUCH = { pageX: 200, pageY: 700, timestamp: 1000 };

function tapControl(name: string, touch: typeof FIRST_TOUCH) {
  const control = screen.getByRole('button', { name });
  fireEvent(control, 'pressIn', { nativeEvent: { changedTouches: [touch] } });
  fireEvent.press(control);
}

/** Taps "Open", and returns the `onPress` of "Confirm". */
function renderAfterFirstTap(confirmProps = {}) {
  const onConfirm = jest.fn();
  render(
    <InputEventsContext value={createInputEvents()}>
      <Touchable aria-label="Open" />
      <Touchable aria-label="Confirm" onPress={onConfirm} {...confirmProps} />
    </InputEventsContext>,
  );
  tapControl('Open', FIRST_TOUCH);
  return onConfirm;
}

it('ignores the second tap of a double tap that lands on another control', () => {
  const onConfirm = renderAfterFirstTap();

  tapControl('Confirm', { ...FIRST_TOUCH, pageX: 205, timestamp: 1150 });

  expect(onConfirm).not.toHaveBeenCalled();
});

it.each([
  ['later', { timestamp: 1300 }],
  ['elsewhere', { pageY: 656, timestamp: 1150 }],
])('accepts a second tap that comes %s', (_, touch) => {
  const onConfirm = renderAfterFirstTap();

  tapControl('Confirm', { ...FIRST_TOUCH, ...touch });

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('accepts the second tap of a double tap when it is repeatable', () => {
  const onConfirm = renderAfterFirstTap({ repeatable: true });

  tapControl('Confirm', { ...FIRST_TOUCH, timestamp: 1150 });

  expect(onConfirm).toHaveBeenCalledTimes(1);
});
