import type { LinkableGroup } from '@social-plans/core/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useRead } from '@/hooks/useRead';
import { candidatesRead } from '@/store/features/communities';
import { groupCaption } from './pageRows';
import { useSettledName } from './useSettledName';

interface Props {
  communityId: string;
  onPick(group: LinkableGroup): void;
  onClose(): void;
}

export function GroupSearchSheet({ communityId, onPick, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const name = useSettledName(typed);
  const read = useRead(candidatesRead, { id: communityId, name });
  return (
    <Sheet
      title="Add a group"
      caption="A group that you don't run joins once its admin agrees."
      onClose={onClose}
    >
      <Field bare label="Search public groups" inputMode="search" value={typed} onChangeText={setTyped} />
      <Loaded read={read}>
        {({ groups }) => (
          <View>
            {groups.map((group) => {
              const label = group.myRole === 'admin' ? 'Add' : 'Invite';
              return (
                <ListRow
                  key={group.id}
                  leading={<Avatar person={{ displayName: group.name }} />}
                  title={group.name}
                  caption={groupCaption(group)}
                  last={group === groups.at(-1)}
                >
                  <Button
                    small
                    label={label}
                    aria-label={`${label} ${group.name}`}
                    onPress={() => onPick(group)}
                  />
                </ListRow>
              );
            })}
            {groups.length === 0 && (
              <Txt tone="muted">
                {name ? 'No public group of that name is free to join.' : "Type a public group's name."} A
                private group can ask to join from its settings.
              </Txt>
            )}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
