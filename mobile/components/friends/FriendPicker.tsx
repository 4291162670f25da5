import { groupedBy } from '@social-plans/core/bring/order';
import { searchByWords } from '@social-plans/core';
import type { Profile } from '@social-plans/core/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { Spinner } from '@/components/ui/Spinner';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';
import { useRead } from '@/hooks/useRead';
import { friendsRead } from '@/store/features/friends';
import { CopyInviteButton } from './CopyInviteButton';
import { useFriends } from './useFriends';

/** It sits inside forms that scroll, so the rest are reached by searching. */
const MOST_CHIPS = 12;

interface Props {
  selectedIds: string[];
  onChange(ids: string[]): void;
  excludeIds?: string[];
}

export function FriendPicker({ selectedIds, onChange, excludeIds = [] }: Props): ReactNode {
  const { data, failure } = useRead(friendsRead, {});
  const friends = useFriends();
  const [typed, setTyped] = useState('');

  if (!data) return failure ? <Txt tone="muted">{failure.message}</Txt> : <Spinner />;
  if (friends.length === 0) {
    return (
      <View style={styles.picker}>
        <Txt tone="muted">No friends here yet. Send them your link, or find them under Profile, Friends.</Txt>
        <CopyInviteButton small kind="secondary" />
      </View>
    );
  }

  const offered = friends.filter(({ id }) => !excludeIds.includes(id));
  if (offered.length === 0) return <Txt tone="muted">All your friends are already included.</Txt>;

  const matches = searchByWords(offered, typed, ({ displayName, handle }) => `${displayName} ${handle}`);
  const first = matches.slice(0, MOST_CHIPS);
  const shown = [
    ...first,
    ...offered.filter((each) => selectedIds.includes(each.id) && !first.includes(each)),
  ];
  const hidden = matches.filter((each) => !shown.includes(each)).length;
  const namesakes = groupedBy(offered, ({ displayName }) => displayName);
  const labelOf = ({ displayName, handle }: Profile): string =>
    namesakes.get(displayName)!.length > 1 ? `${displayName} @${handle}` : displayName;

  return (
    <View style={styles.picker}>
      {(offered.length > MOST_CHIPS || typed !== '') && (
        <Field bare label="Search your friends" autoCorrect={false} value={typed} onChangeText={setTyped} />
      )}
      <ChipRow label="Friends">
        {shown.map((friend) => {
          const selected = selectedIds.includes(friend.id);
          return (
            <Chip
              key={friend.id}
              role="checkbox"
              label={labelOf(friend)}
              aria-label={labelOf(friend)}
              leading={<Avatar person={friend} size={24} />}
              selected={selected}
              onPress={() =>
                onChange(
                  selected ? selectedIds.filter((id) => id !== friend.id) : [...selectedIds, friend.id],
                )
              }
            />
          );
        })}
      </ChipRow>
      {(hidden > 0 || matches.length === 0) && (
        <Txt variant="meta" tone="muted">
          {hidden > 0 ? `Search to find the other ${hidden}.` : 'No friend matches that.'}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.tight } });
