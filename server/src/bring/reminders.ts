import type { Writer } from '../http/context';

export async function sendBringReminders(_ctx: Writer): Promise<void> {}
