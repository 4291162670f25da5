import { enrol, makeFriends, type Caller } from '../api';

export const SAMPLE_NAMES = ['Theo', 'Maya', 'Priya', 'Sam', 'Alex', 'Lena', 'Jo', 'Noor'] as const;
export type Cast = Record<Lowercase<(typeof SAMPLE_NAMES)[number]>, Caller>;

/** Everyone is friends with everyone, except Noor, whose request waits for Theo. */
export async function gatherCast(url: string): Promise<Cast> {
  const entries = await Promise.all(
    SAMPLE_NAMES.map(async (name) => [name.toLowerCase(), await enrol(url, name)]),
  );
  const cast = Object.fromEntries(entries) as Cast;
  const { noor, ...others } = cast;
  const friends = Object.values(others);
  for (const [index, member] of friends.entries()) await makeFriends(member, friends.slice(index + 1));
  await noor.call('POST /friendships', { userId: cast.theo.id });
  return cast;
}

/** Days from today to the first Saturday that is at least two days off. */
export function daysToSaturday(): number {
  return 2 + ((11 - new Date().getDay()) % 7);
}
