import { CURRENCY_NAMES } from './currencies';

const PESOS = 'MXN ARS CLP COP CUP DOP UYU PHP';
const CROWNS = 'SEK NOK DKK ISK';
const RUPEES = 'INR PKR LKR NPR MUR SCR';
const DOLLARS = [...CURRENCY_NAMES].filter(([, name]) => name.includes('Dollar')).map(([code]) => code);

/** What people write beside an amount, in lower case and without full stops, and its currencies, likeliest first. */
const MARKS: [marks: string, currencies: string][] = [
  ['€ euro euros евро', 'EUR'],
  ['£ pound pounds quid', 'GBP GIP FKP SHP EGP'],
  ['$ dollar dollars bucks', `USD ${DOLLARS.join(' ')} ${PESOS} BRL`],
  ['us$', 'USD'],
  ['c$ ca$', 'CAD NIO'],
  ['a$ au$', 'AUD'],
  ['nz$', 'NZD'],
  ['hk$', 'HKD'],
  ['s$', 'SGD'],
  ['nt$', 'TWD'],
  ['r$ reais', 'BRL'],
  ['mx$ peso pesos', PESOS],
  ['¥', 'JPY CNY'],
  ['円 yen', 'JPY'],
  ['元 块 yuan rmb', 'CNY TWD HKD'],
  ['₩ 원 won', 'KRW'],
  ['₹ rs rupee rupees रु', RUPEES],
  ['kr kronor kroner', CROWNS],
  ['fr sfr franc francs', 'CHF XOF XAF XPF'],
  ['₽ р руб', 'RUB BYN'],
  ['₴ грн', 'UAH'],
  ['₺ tl', 'TRY'],
  ['zł zl', 'PLN'],
  ['kč kc', 'CZK'],
  ['ft', 'HUF'],
  ['lei', 'RON MDL'],
  ['₪', 'ILS'],
  ['₫ đ', 'VND'],
  ['฿ บาท baht', 'THB'],
  ['₱', 'PHP'],
  ['₦', 'NGN'],
  ['৳', 'BDT'],
  ['rp', 'IDR'],
  ['rm', 'MYR'],
  ['r', 'ZAR'],
  ['ksh', 'KES'],
  ['s/', 'PEN'],
  ['دإ درهم', 'AED MAD'],
  ['رس ریال ريال', 'SAR QAR OMR IRR YER'],
  ['جم جنيه', 'EGP'],
];

/** The currencies that a symbol, a code or a word can mean. */
export function currenciesMarked(mark: string): string[] {
  const plain = mark.toLowerCase().replace(/[.\s]/g, '');
  if (CURRENCY_NAMES.has(plain.toUpperCase())) return [plain.toUpperCase()];
  return MARKS.find(([marks]) => marks.split(' ').includes(plain))?.[1].split(' ') ?? [];
}
