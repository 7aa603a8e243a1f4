// The library's own JavaScript runs here, down to the props of its native iOS view.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

NativeModules.RNDatePicker = { addListener: jest.fn(), removeListeners: jest.fn() };

const { NativeDatePicker } = jest.requireActual('./NativeDatePicker');

const value = new Date('2027-01-15T09:00:00Z');

function renderPicker(props) {
  render(
    <NativeDatePicker mode="date" value={value} locale="tr-TR" label="Bitiş tarihi" {...props} />,
  );
  return screen.UNSAFE_getByType('RNDatePicker');
}

it('reports the date that the wheels stop at', () => {
  const onChange = jest.fn();
  const pickedDate = new Date('2027-02-08T09:00:00Z');
  const picker = renderPicker({ onChange });

  fireEvent(picker, 'change', { nativeEvent: { timestamp: pickedDate.getTime() } });

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

it('sets no lower limit without a minimum date', () => {
  expect(renderPicker().props.minimumDate).toBeUndefined();
});

it('labels the native view for screen readers', () => {
  expect(renderPicker().props.accessibilityLabel).toBe('Bitiş tarihi');
});
