import { renderHookWithServices } from '../../../dev/testing/renderWithServices';
import { useDueDateLabel } from './useDueDateLabel';

afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-09', 'Süresi doldu'],
  ['2027-01-10', 'Bugün son gün'],
  ['2027-01-11', 'Yarın son gün'],
  ['2027-01-13', '3 gün kaldı'],
])('labels %s as "%s" just after 10 January begins in Türkiye', (dueDate, expectedLabel) => {
  jest.useFakeTimers({ now: new Date('2027-01-10T00:30+03:00') });

  const { result } = renderHookWithServices(() => useDueDateLabel(dueDate));

  expect(result.current).toBe(expectedLabel);
});
