import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Button } from '@/ui/button';

test('a tap soon after another and near it presses nothing, whatever is there by then', async () => {
  const pressed: string[] = [];
  async function tap(label: string, timestamp: number, pageY: number | undefined, repeats = false) {
    await render(createElement(Button, { label, repeats, onPress: () => pressed.push(label) }));
    const nativeEvent = { timestamp, pageX: pageY && 100, pageY };
    await fireEvent.press(screen.getByRole('button'), { nativeEvent });
  }

  await tap('first', 1000, 700);
  await tap('second', 1300, 710);
  await tap('third', 1600, 700);
  await tap('after a pause', 2100, 700);
  await tap('next card', 2150, 640);
  await tap('screen reader', 2160, undefined);
  await tap('screen reader again', 2170, undefined);
  await tap('stepper', 2180, 640, true);

  expect(pressed).toEqual([
    'first',
    'after a pause',
    'next card',
    'screen reader',
    'screen reader again',
    'stepper',
  ]);
});
