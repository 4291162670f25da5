import { MAX_NAME_MATCHES } from '@social-plans/core/communities';
import type { Community } from '@social-plans/core/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useMe } from '@/hooks/useMe';
import { useCommunitySearch } from './useCommunitySearch';

interface Props {
  onPick(community: Community): void;
  onClose(): void;
}

export function CommunitySearchSheet({ onPick, onClose }: Props): ReactNode {
  const me = useMe();
  const [typed, setTyped] = useState('');
  const { read, isSearch } = useCommunitySearch(typed);
  return (
    <Sheet
      title="Join a community"
      caption="Its owner will see the group's name and category, even if the group is private."
      onClose={onClose}
    >
      <Field bare label="Search communities" inputMode="search" value={typed} onChangeText={setTyped} />
      <Loaded read={read}>
        {({ communities }) => (
          <View>
            {communities.slice(0, MAX_NAME_MATCHES).map((community) => {
              const label = community.ownerId === me.id ? 'Join' : 'Ask to join';
              return (
                <ListRow key={community.id} title={community.name} last={community === communities.at(-1)}>
                  <Button
                    small
                    label={label}
                    aria-label={`${label} ${community.name}`}
                    onPress={() => onPick(community)}
                  />
                </ListRow>
              );
            })}
            {communities.length === 0 && (
              <Txt tone="muted">{isSearch ? 'No community has that name.' : "Type a community's name."}</Txt>
            )}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
