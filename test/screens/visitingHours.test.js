import { nextVisitingHour } from '../../src/screens/jobs/visitingHours';

const inIndia = time => new Date(`2027-03-${time}+05:30`).toISOString();

test.each([
  ['01T04:10', '01T09:00'],
  ['01T14:10', '01T15:00'],
  ['01T18:10', '02T09:00'],
  ['01T23:10', '02T09:00'],
])('a job scheduled at %s is first offered for %s', (now, offered) => {
  expect(nextVisitingHour(inIndia(now), 'Asia/Kolkata')).toBe(inIndia(offered));
});
