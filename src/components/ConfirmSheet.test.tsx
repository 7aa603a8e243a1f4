import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../dev/testing/renderWithServices';
import { tr } from '../i18n/locales/tr';
import { ConfirmSheet } from './ConfirmSheet';

const NativeSheet = jest.fn(({ children }) => children);

beforeEach(() => {
  renderWithServices(
    <ConfirmSheet isOpen isPending title="Title" message="Message" confirmLabel="Send" />,
    { NativeSheet },
  );
});

it('cannot be cancelled during its request', () => {
  expect(screen.getByRole('button', { name: tr.common.cancel })).toBeDisabled();
});

it('cannot be dismissed during its request', () => {
  expect(NativeSheet.mock.lastCall[0]).toMatchObject({ isDismissible: false });
});
