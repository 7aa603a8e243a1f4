import { useNavigation } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { buildPosition } from '../../../dev/testing/buildPosition';
import {
  createTestServices,
  renderHookWithServices,
} from '../../../dev/testing/renderWithServices';
import { savePosition } from '../../services/progressStorage';
import { useReadingProgress } from './useReadingProgress';

function renderProgress() {
  const { storage } = createTestServices();
  const { result } = renderHookWithServices(
    () => ({ fraction: useReadingProgress('book'), navigation: useNavigation() }),
    { storage },
  );
  const saveFraction = (fraction: number) =>
    act(
      () =>
        void savePosition(storage, { userId: null, bookId: 'book' }, buildPosition({ fraction })),
    );
  return { result, saveFraction };
}

it('follows the progress in whole percents', () => {
  const { result, saveFraction } = renderProgress();

  saveFraction(0.257);

  expect(result.current.fraction).toBe(0.25);
});

it('skips a change while another screen covers its own', () => {
  const { result, saveFraction } = renderProgress();
  act(() => result.current.navigation.navigate('Other'));

  saveFraction(0.5);

  expect(result.current.fraction).toBeNull();
});

it('catches up when its screen regains the focus', () => {
  const { result, saveFraction } = renderProgress();
  act(() => result.current.navigation.navigate('Other'));
  saveFraction(0.5);

  act(() => result.current.navigation.goBack());

  expect(result.current.fraction).toBe(0.5);
});
