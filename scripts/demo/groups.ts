import type { Caller } from '../api';
import type { Cast } from './cast';

async function gather(
  admin: Caller,
  fields: object,
  members: Caller[],
  waiting: Caller[] = [],
): Promise<string> {
  const { id } = await admin.call('POST /groups', fields);
  const { code } = await admin.call<{ code: string }>(`GET /groups/${id}/link`);
  for (const person of [...members, ...waiting]) await person.call('POST /group-invitations', { code });
  for (const member of members)
    await admin.call(`PUT /groups/${id}/requests/${member.id}`, { approved: true });
  return id;
}

/** Theo runs a private group, belongs to a public one, and finds two more near Berlin. */
export async function sampleGroups({
  theo,
  maya,
  priya,
  sam,
  alex,
  lena,
  jo,
  noor,
}: Cast): Promise<{ hikersId: string; supperId: string }> {
  await theo.call('PATCH /me', { homeLat: 52.52, homeLng: 13.4 });
  const near = (lat: number, lng: number): object => ({ visibility: 'public', lat, lng });
  const about = 'A day walk most Sundays, 12 to 20 km, always by train. New faces are welcome.';
  const hikersId = await gather(
    maya,
    { name: 'Sunday hikers', category: 'Outdoors', about, ...near(52.5, 13.33) },
    [theo, sam, lena, jo],
  );
  await gather(priya, { name: 'Kreuzberg board gamers', category: 'Games', ...near(52.49, 13.42) }, [
    alex,
    sam,
  ]);
  await gather(alex, { name: 'Park run crew', category: 'Sports', ...near(52.56, 13.47) }, [jo]);
  const supper = { name: 'Supper club', category: 'Food', visibility: 'private', lat: 52.53, lng: 13.41 };
  return { hikersId, supperId: await gather(theo, supper, [maya, priya, alex], [noor]) };
}
