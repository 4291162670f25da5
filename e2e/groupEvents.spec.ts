import { expect, picture, test } from './support/fixtures';

const TEMPELHOF = { latitude: 52.47312, longitude: 13.40391 };

test("a public group's event shows its place and pin to a member who says going", async ({
  member,
  open,
}) => {
  const home = { homeLat: 52.52, homeLng: 13.4 };
  const [maya, theo] = await Promise.all([member('Maya', home), member('Theo', home)]);
  const group = await maya.post('/groups', {
    name: 'Kite club',
    category: 'Outdoors',
    visibility: 'public',
    lat: 52.52,
    lng: 13.4,
  });
  await theo.post(`/groups/${group.id}/join`);

  const host = await open(maya, `/event/new?groupId=${group.id}`, {
    geolocation: TEMPELHOF,
    permissions: ['geolocation'],
  });
  await host.getByLabel('Title').fill('Kites on the field');
  await host.getByRole('radio', { name: 'Tomorrow' }).click();
  await host.getByLabel('Place').fill('North gate');
  await host.getByRole('button', { name: 'Where I am' }).click();
  await expect(host.getByRole('img', { name: 'The pin, 5 km away' })).toBeVisible();
  await host.getByText('Anyone can join this group').scrollIntoViewIfNeeded();
  await picture(host, 'group-event-form');
  await host.getByRole('button', { name: 'Create event' }).click();

  const guest = await open(theo, `/group/${group.id}?tab=events`);
  await expect(guest.getByText('Not answered')).toBeVisible();
  await picture(guest, 'group-events');
  await guest.getByRole('button', { name: /Kites on the field/ }).click();
  await expect(guest.getByText('show once you say going or maybe')).toBeVisible();
  await expect(guest.getByText('North gate')).toBeHidden();
  await picture(guest, 'group-event-outline');

  await guest.getByRole('radio', { name: 'Going' }).click();
  await expect(guest.getByRole('img', { name: 'North gate, 5 km away' })).toBeVisible();
  await expect(guest.getByText('52.47312, 13.40391')).toBeVisible();
  await picture(guest, 'event-pin');
});
