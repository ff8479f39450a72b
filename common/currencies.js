import { abs, isNegative } from './money.js';

// Symbols as a shop in that country writes them. A table, because Intl gives
// other symbols on Hermes than on Node, and takes floats only.
export const CURRENCIES = {
  AED: { name: 'UAE dirham', symbol: 'AED ' },
  AUD: { name: 'Australian dollar', symbol: '$' },
  BRL: { name: 'Brazilian real', symbol: 'R$' },
  CAD: { name: 'Canadian dollar', symbol: '$' },
  CHF: { name: 'Swiss franc', symbol: 'CHF ' },
  CNY: { name: 'Chinese yuan', symbol: '¥' },
  EUR: { name: 'Euro', symbol: '€' },
  GBP: { name: 'Pound sterling', symbol: '£' },
  HKD: { name: 'Hong Kong dollar', symbol: 'HK$' },
  IDR: { name: 'Indonesian rupiah', symbol: 'Rp' },
  INR: { name: 'Indian rupee', symbol: '₹' },
  JPY: { name: 'Japanese yen', symbol: '¥' },
  MXN: { name: 'Mexican peso', symbol: '$' },
  MYR: { name: 'Malaysian ringgit', symbol: 'RM' },
  NGN: { name: 'Nigerian naira', symbol: '₦' },
  NZD: { name: 'New Zealand dollar', symbol: '$' },
  PHP: { name: 'Philippine peso', symbol: '₱' },
  PLN: { name: 'Polish złoty', symbol: 'PLN ' },
  SGD: { name: 'Singapore dollar', symbol: 'S$' },
  THB: { name: 'Thai baht', symbol: 'THB ' },
  TWD: { name: 'New Taiwan dollar', symbol: 'NT$' },
  USD: { name: 'US dollar', symbol: '$' },
  ZAR: { name: 'South African rand', symbol: 'R' },
};

export const currencySymbol = currency =>
  CURRENCIES[currency]?.symbol ?? `${currency} `;

export const groupThousands = digits =>
  String(digits).replace(/\B(?=(\d{3})+(?!\d))/g, ',');

/** "¥2,999.00", or with `short`, "¥2,999" when there are no cents. */
export function formatMoney(amount, currency, { short = false } = {}) {
  const digits = groupThousands(abs(amount));
  const sign = isNegative(amount) ? '−' : '';
  return (
    sign +
    currencySymbol(currency) +
    (short ? digits.replace(/\.00$/, '') : digits)
  );
}
