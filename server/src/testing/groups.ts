/** A group with these members, made through the API. It is private unless `fields` say otherwise. */
export async function formGroup(_world, admin, members = [], fields = {}) {
  const { id } = await admin.post('/groups', {
    name: 'Sunday hikers',
    category: 'Outdoors',
    visibility: 'private',
    lat: 52.52,
    lng: 13.4,
    ...fields,
  });
  for (const member of members) await bringIntoGroup(admin, { id }, member);
  return admin.get(`/groups/${id}`);
}

export async function bringIntoGroup(admin, group, newcomer) {
  const { code } = await admin.get(`/groups/${group.id}/link`);
  const { state } = await newcomer.post('/group-invitations', { code });
  if (state === 'requested')
    await admin.put(`/groups/${group.id}/requests/${newcomer.id}`, { approved: true });
}
