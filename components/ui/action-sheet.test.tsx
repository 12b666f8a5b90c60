import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ActionSheet } from '@/components/ui/action-sheet';

function PhotoMenu({ onPress, onClosed }: { onPress: () => void; onClosed?: () => void }) {
  const [visible, setVisible] = useState(true);
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ActionSheet
        visible={visible}
        title="Photo"
        actions={[{ label: 'Take photo', icon: 'photo-camera', onPress }]}
        onClose={() => setVisible(false)}
        onClosed={onClosed}
      />
    </SafeAreaInsetsContext>
  );
}

it('defers the selected action until the sheet has closed', async () => {
  const onPress = jest.fn();
  render(<PhotoMenu onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));

  expect(onPress).not.toHaveBeenCalled();
  await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
});

it('runs no action when the sheet is dismissed', async () => {
  const onPress = jest.fn();
  const onClosed = jest.fn();
  render(<PhotoMenu onPress={onPress} onClosed={onClosed} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() => expect(onClosed).toHaveBeenCalled());

  expect(onPress).not.toHaveBeenCalled();
});
