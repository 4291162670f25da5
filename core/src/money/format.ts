// As Unicode CLDR 48 has them, which leaves out subunits that nobody uses. Stored amounts depend on these.
const NO_DECIMALS =
  'AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SOS SYP UGX VND VUV XAF XOF XPF YER';
const THREE_DECIMALS = 'BHD JOD KWD LYD OMR TND';

/** Other currencies show their code, so that two on one page never look alike. */
const SHOWN_AS: Record<string, string> = { EUR: '€', GBP: '£', INR: '₹', JPY: '¥', KRW: '₩', USD: '$' };

export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** "1234.56", as a field holds it. */
export function amountDigits(amountCents: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(amountCents)).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** "€1,234.56" or "CHF 12.00", without a sign. */
export function moneyText(amountCents: number, currency: string): string {
  const grouped = amountDigits(amountCents, currency).replace(/^\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  return `${SHOWN_AS[currency] ?? `${currency}\u00a0`}${grouped}`;
}

/** "+€6.66" or "−€3.33". */
export function balanceText(amountCents: number, currency: string): string {
  const sign = amountCents === 0 ? '' : amountCents > 0 ? '+' : '−';
  return `${sign}${moneyText(amountCents, currency)}`;
}

/** "€12.00 (Pizza)" */
export function costText({
  amountCents,
  currency,
  note,
}: {
  amountCents: number;
  currency: string;
  note: string;
}): string {
  return `${moneyText(amountCents, currency)}${note && ` (${note})`}`;
}
