import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCurrentUser, buildReading, buildSection } from '../../../dev/testing/readingBuilders';
import { createTestServices, renderWithServices } from '../../../dev/testing/renderWithServices';
import { Touchable } from '../../components/Touchable';
import { AppError } from '../../features/common/appError';
import { summarizeSections } from '../../features/readings/groupReading';
import { addFreeSections, type Section } from '../../features/readings/section';
import { getTranslator } from '../../i18n/locales/translate';
import type { ScreenProps } from '../../navigation/routes';
import { subscribeToReading } from '../../services/firebase/readings';
import { subscribeToSections, takeSection } from '../../services/firebase/sections';
import { useSessionStore } from '../../store/sessionStore';
import { useToastStore } from '../../store/toastStore';
import { ReadingDetailScreen } from './ReadingDetailScreen';

jest.mock('../../services/firebase/readings');
jest.mock('../../services/firebase/sections');
jest.mock('../../hooks/notifications/useNotificationPermissionPrompt', () => ({
  useNotificationPermissionPrompt: () => jest.fn(),
}));
// A spy on the cells' root component counts their renders.
jest.mock('../../components/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('../../components/Touchable').Touchable),
}));

const t = getTranslator('tr');
const { haptics } = createTestServices();

function sendSnapshots(storedSections: Section[]) {
  const reading = buildReading(summarizeSections(storedSections, 'creator'));
  act(() => {
    jest.mocked(subscribeToReading).mock.lastCall![2].onData(reading);
    jest.mocked(subscribeToSections).mock.lastCall![2].onData(addFreeSections(storedSections));
  });
}

function renderScreen() {
  const props = { route: { params: { readingId: 'reading' } } } as ScreenProps<'ReadingDetail'>;
  renderWithServices(<ReadingDetailScreen {...props} />, { haptics });
}

async function renderGrid(storedSections: Section[] = []) {
  renderScreen();
  sendSnapshots(storedSections);
  await screen.findByLabelText('5. cüz, Boş');
}

function pressTake() {
  fireEvent.press(screen.getByLabelText('5. cüz, Boş'));
  fireEvent.press(screen.getByLabelText(t('readings.section.take')));
}

beforeEach(() => {
  jest.clearAllMocks();
  useSessionStore.setState({ user: buildCurrentUser() });
});

it('re-renders one cell when a section changes', async () => {
  await renderGrid([buildSection(1)]);
  jest.mocked(Touchable).mockClear();

  sendSnapshots([buildSection(1), buildSection(5)]);
  await screen.findByLabelText('5. cüz, Okunuyor, HC');

  const renderedLabels = jest.mocked(Touchable).mock.calls.map(([props]) => props['aria-label']);
  expect(renderedLabels.filter((label) => label?.includes('. cüz'))).toEqual([
    '5. cüz, Okunuyor, HC',
  ]);
});

it('confirms a take with a haptic', async () => {
  jest.mocked(takeSection).mockResolvedValue();
  await renderGrid();

  pressTake();

  await waitFor(() => expect(haptics.playConfirmation).toHaveBeenCalledTimes(1));
});

it('tells the loser of a race once that the section is already taken', async () => {
  jest.mocked(takeSection).mockRejectedValue(new AppError('sectionAlreadyTaken', 'lost the race'));
  await renderGrid();

  pressTake();
  await screen.findByText(t('errors.sectionAlreadyTaken'));
  sendSnapshots([buildSection(5)]);
  await screen.findByLabelText('5. cüz, Okunuyor, HC');

  expect(screen.getAllByText(t('errors.sectionAlreadyTaken'))).toHaveLength(1);
});

it('re-reads the sections after an unconfirmed take', async () => {
  jest.mocked(takeSection).mockRejectedValue(new AppError('unconfirmed', 'no response'));
  await renderGrid();

  pressTake();

  expect(await screen.findByText(t('errors.unconfirmed'))).toBeOnTheScreen();
  expect(subscribeToSections).toHaveBeenCalledTimes(2);
});

it('reports a failure that arrives after the sheet was dismissed', async () => {
  jest.mocked(takeSection).mockRejectedValue(new AppError('unreachable', 'no response'));
  await renderGrid();

  pressTake();
  fireEvent.press(screen.getByLabelText(t('common.cancel')));

  await waitFor(() =>
    expect(useToastStore.getState().toast).toEqual({ message: t('errors.unreachable') }),
  );
});
