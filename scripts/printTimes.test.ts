import { spawnSync } from 'node:child_process';

function printTimes(...options) {
  const args = ['--import', 'tsx', 'scripts/printTimes.ts', ...options];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

it("prints a year of the search's first match as CSV", () => {
  const lines = printTimes('--city', 'Köln', '--year', '2027').stdout.trim().split('\n');

  expect(lines).toHaveLength(366);
  expect(lines[0]).toBe('date,imsak,sunrise,noon,afternoon,evening,night,hijri');
  expect(lines[39]).toMatch(/^2027-02-08(,\d\d:\d\d){6},1448-09-01$/);
});

it('leaves the Hijri date empty outside the table', () => {
  const lines = printTimes('--city', 'Van', '--year', '2090').stdout.split('\n');

  expect(lines[1]).toMatch(/^2090-01-01(,\d\d:\d\d){6},$/);
});

it.each([
  [['--city', 'qqqq', '--year', '2027'], '--city matches no city, received "qqqq"'],
  [['--city', 'Van', '--year', '27'], '--year must be from 2000 to 2099, received "27"'],
])('fails with the cause for %j', (options, expectedMessage) => {
  const { status, stderr } = printTimes(...options);

  expect(status).toBe(1);
  expect(stderr).toContain(expectedMessage);
});
