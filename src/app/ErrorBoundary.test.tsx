import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithServices } from '../../dev/testing/renderWithServices';
import { ErrorBoundary } from './ErrorBoundary';

it('draws a crashed screen again after a retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderContent = jest.fn(() => {
    throw new Error('render failed');
  });
  const Content = () => renderContent();
  renderWithServices(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  renderContent.mockImplementation(() => <Text>İçerik</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Yeniden dene' }));

  expect(screen.getByText('İçerik')).toBeTruthy();
});
