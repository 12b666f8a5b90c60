import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DateField } from '@/components/ui/date-field';
import { RatingScale } from '@/components/ui/rating-scale';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';

function renderField(field: React.ReactElement) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>{field}</SafeAreaInsetsContext>,
  );
}

it('keeps pasted text that exceeds characterLimit', async () => {
  const onChangeText = jest.fn();
  renderField(<TextField label="Message" value="" characterLimit={3} onChangeText={onChangeText} />);

  await userEvent.paste(screen.getByLabelText('Message'), 'Thank you');

  expect(onChangeText).toHaveBeenLastCalledWith('Thank you');
});

it('ignores a press on a read-only rating', () => {
  const onChange = jest.fn();
  renderField(
    <RatingScale label="Impact" value={2} minLabel="Low" maxLabel="High" readOnly onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Impact, 4 of 5' }));

  expect(onChange).not.toHaveBeenCalled();
});

it('opens the date picker on minDate when value is earlier', () => {
  const onChange = jest.fn();
  renderField(<DateField label="Due date" value="2030-01-01" minDate="2030-03-15" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Due date' }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith('2030-03-15');
});

it('reports the option selected in the picker', () => {
  const onChange = jest.fn();
  const options = [
    { value: '', label: 'None' },
    { value: 'craft', label: 'Craft' },
  ];
  renderField(<SelectField label="Value" value="" options={options} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Value' }));
  fireEvent(screen.getByTestId('option-picker'), 'valueChange', 'craft');

  expect(onChange).toHaveBeenCalledWith('craft');
});
