import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderWithServices } from '../../dev/testing/renderWithServices';
import { TextField } from './TextField';

beforeEach(() => jest.clearAllMocks());

it('announces its error to screen readers', () => {
  renderWithServices(<TextField label="Ad" error="Adınızı yazın." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Adınızı yazın.');
});

it('does not announce its hint', () => {
  renderWithServices(<TextField label="Ad" hint="Adınız ve soyadınız" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('describes the input with its error in place of its hint', () => {
  renderWithServices(<TextField label="Ad" hint="Adınız ve soyadınız" error="Adınızı yazın." />);

  expect(screen.getByLabelText('Ad')).toHaveProp('accessibilityHint', 'Adınızı yazın.');
});
