import { execFileSync } from 'node:child_process';
import { transformFileSync } from '@babel/core';

const { code } = transformFileSync('phone/calendarDays.ts');

// Santiago's clocks skip the midnight that starts 5 September 2027.
const probe = `
  const { value } = exports.calendarRange({ value: '2027-12-31', maximum: '2027-09-05' });
  console.log(value.getDate(), ...[value, new Date(2027, 8, 5, 0, 30), new Date(2027, 8, 5, 23, 30)].map(exports.dayOf));
`;

// Jest can't change its own time zone, so each gets a process.
test.each([
  'Asia/Seoul',
  'America/Los_Angeles',
  'America/Santiago',
  'Pacific/Kiritimati',
])(
  'the day that is shown is the day that is stored, on a phone set to %s',
  TZ => {
    const printed = execFileSync(process.execPath, {
      input: code + probe,
      env: { TZ },
      encoding: 'utf8',
    });
    expect(printed).toBe('5 2027-09-05 2027-09-05 2027-09-05\n');
  },
);
