import type { Caller } from '../api';
import type { Cast } from './cast';

/** Theo owes something, and Lena has paid her part of the pitch. */
export async function campingCosts({ theo, sam, alex, lena }: Cast, id: string): Promise<void> {
  const participantIds = [theo, sam, alex, lena].map((camper) => camper.id);
  const bills: [payer: Caller, amountCents: number, note: string][] = [
    [sam, 9600, 'Pitch for two nights'],
    [alex, 1850, 'Firewood'],
    [theo, 1199, 'Gas cartridges'],
  ];
  for (const [payer, amountCents, note] of bills) {
    const expense = { payerId: payer.id, amountCents, currency: 'EUR', participantIds, note };
    await payer.call(`POST /events/${id}/expenses`, expense);
  }
  const repayment = { fromId: lena.id, toId: sam.id, amountCents: 2400, currency: 'EUR' };
  await lena.call(`POST /events/${id}/repayments`, repayment);
}
