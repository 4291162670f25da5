import type { CommunityDetail, LinkableGroup } from '@social-plans/core/contract';

export type PageRow = { key: string } & (
  | { kind: 'heading' | 'note'; text: string }
  | { kind: 'group'; group: CommunityDetail['groups'][number] }
  | { kind: 'event'; event: CommunityDetail['events'][number]; groupName: string | undefined }
);

export function groupCaption({ category, visibility }: LinkableGroup): string {
  return visibility === 'private' ? `${category} · Private` : category;
}

function section(heading: string, rows: PageRow[], whenEmpty?: string): PageRow[] {
  if (rows.length > 0) return [{ kind: 'heading', key: heading, text: heading }, ...rows];
  return whenEmpty ? section(heading, [{ kind: 'note', key: whenEmpty, text: whenEmpty }]) : [];
}

export function pageRows({ groups, events }: CommunityDetail, isOwner: boolean): PageRow[] {
  const groupsThatAre = (state: string): PageRow[] =>
    groups.filter((group) => group.state === state).map((group) => ({ kind: 'group', key: group.id, group }));
  const eventRows = events.map((event): PageRow => {
    const groupName = groups.find(({ id }) => id === event.groupId)?.name;
    return { kind: 'event', key: event.id, event, groupName };
  });
  return [
    ...section('Asking to join', groupsThatAre('requested')),
    ...section(
      'Groups',
      groupsThatAre('linked'),
      isOwner ? 'No groups yet. Add one of yours, or invite a public group.' : 'It has no public groups yet.',
    ),
    ...section('Invited', groupsThatAre('invited')),
    ...section('Upcoming events', eventRows, 'The events of the groups that you are in will show here.'),
  ];
}
