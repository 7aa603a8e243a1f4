import { getHolyDayName } from './holyDayLabels';

it('translates a generated name', () => {
  expect(getHolyDayName({ kind: 'berat', name: 'Berat Kandili' }, 'en')).toBe('Night of Berat');
});

it('shows a name that staff edited as they typed it', () => {
  expect(getHolyDayName({ kind: 'berat', name: 'Berat Gecesi' }, 'en')).toBe('Berat Gecesi');
});

it('shows the name of a day that staff added', () => {
  expect(getHolyDayName({ kind: null, name: 'Aşure Günü' }, 'en')).toBe('Aşure Günü');
});
