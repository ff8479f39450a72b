import { zoneKnownAs } from '../../src/utils/region';
import { openApp, see, signIn, tap } from './support/app';

test('a zone is found under the older name that a phone knows it by', () => {
  const { DateTimeFormat } = Intl;
  const olderPhone = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => {
      if (options.timeZone === 'Asia/Yangon') throw new RangeError();
      return new DateTimeFormat(locale, options);
    });
  expect(zoneKnownAs('Asia/Yangon')).toBe('Asia/Rangoon');
  olderPhone.mockRestore();
});

test('a phone that lacks the company’s zone still opens dated screens', async () => {
  const server = openApp();
  server.records.me.company.timeZone = 'Asia/Newtown';
  await signIn(server);
  await tap('Products');
  expect(await see(/ · \w{3} \d+ \w{3}$/)).toHaveLength(1);
});
