import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../dev/testing/renderWithServices';
import { DatePickerSheet } from './DatePickerSheet';

it('confirms the minimum date when the initial value is earlier', () => {
  const minimumDate = new Date('2027-01-15');
  const onConfirm = jest.fn();
  renderWithServices(
    <DatePickerSheet
      isOpen
      mode="date"
      initialValue={new Date('2027-01-01')}
      minimumDate={minimumDate}
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Tamam' }));

  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});
