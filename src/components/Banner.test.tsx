import { AccessibilityInfo } from 'react-native';
import { renderWithServices } from '../../dev/testing/renderWithServices';
import { Banner } from './Banner';

beforeEach(() => jest.clearAllMocks());

it('announces an error to screen readers', () => {
  renderWithServices(<Banner tone="error" message="Kaydedilemedi." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Kaydedilemedi.');
});

it('does not announce a notice', () => {
  renderWithServices(<Banner message="Kargo ücretsizdir." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
