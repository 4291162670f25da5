// A small HTTP client for the demo and the benchmark.
import type { SessionAnswer } from '@social-plans/core/contract';

export const SAMPLE_PASSWORD = 'garden potluck';

export type Call = <Answer = { id: string }>(route: string, body?: object) => Promise<Answer>;

export interface Caller {
  id: string;
  token: string;
  /** Takes a route such as `POST /events`, and throws unless it succeeds. */
  call: Call;
}

export function callerAt(url: string, token?: string): Call {
  return async <Answer>(route: string, body?: object) => {
    const [method, path] = route.split(' ');
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const reply = await fetch(`${url}${path}`, { method, headers, body: body && JSON.stringify(body) });
    if (!reply.ok) throw new Error(`${route}: ${reply.status} ${await reply.text()}`);
    return (await reply.json()) as Answer;
  };
}

export async function enter(url: string, route: string, body: object): Promise<Caller> {
  const { token, user } = await callerAt(url)<SessionAnswer>(route, body);
  return { id: user.id, token, call: callerAt(url, token) };
}

export function sampleEmail(name: string): string {
  return `${name.toLowerCase()}@example.com`;
}

export async function enrol(url: string, displayName: string): Promise<Caller> {
  const handle = displayName.toLowerCase().padEnd(3, '_');
  const account = { email: sampleEmail(displayName), password: SAMPLE_PASSWORD, create: true };
  const member = await enter(url, 'POST /auth/email', account);
  await member.call('PATCH /me', { displayName, handle, visibility: 'public' });
  return member;
}

export async function makeFriends(member: Caller, others: Caller[]): Promise<void> {
  for (const other of others) {
    const { id } = await other.call('POST /friendships', { userId: member.id });
    await member.call(`PUT /friendships/${id}`, { status: 'accepted' });
  }
}

/** From one hour to another on this computer's clock, a number of days from today. */
export function hoursOn(days: number, from: number, to: number): { startsAt: string; endsAt: string } {
  const at = (hour: number): string => {
    const time = new Date();
    time.setDate(time.getDate() + days);
    time.setHours(hour, 0, 0, 0);
    return time.toISOString();
  };
  return { startsAt: at(from), endsAt: at(to) };
}

export const LOCAL_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
