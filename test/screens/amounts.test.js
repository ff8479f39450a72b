import { amount } from '@nameplate/common/schemas/fields';
import { plainAmount } from '../../src/utils/typedAmount';

const read = text => amount.safeParse(plainAmount(text)).data;

test.each([
  ['1299', '1299.00'],
  ['1,299.00', '1299.00'],
  [' ¥12,345,678.90 ', '12345678.90'],
  ['￥１，２９９．５', '1299.50'],
  ['1,299,000', '1299000.00'],
  ['1.299,05', '1299.05'],
  ['1 299,5', '1299.50'],
  ['29,90', '29.90'],
  [',5', '0.50'],
])('%p is %p', (typed, expected) => expect(read(typed)).toBe(expected));

test.each(['1,299', '1.299', '0,125.5', '12,34.5', '1,2,3', '12 50', '-5', ''])(
  '%p is refused rather than guessed',
  typed => expect(read(typed)).toBeUndefined(),
);
