import { plural } from '@social-plans/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { standingOf } from '@/components/friends/friendRows';
import { useFriends } from '@/components/friends/useFriends';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { useRead } from '@/hooks/useRead';
import { friendsRead } from '@/store/features/friends';
import { SignOutRow } from './SignOutRow';

export function ProfileMenu(): ReactNode {
  const friends = useFriends().length;
  const friendships = useRead(friendsRead, {}).data?.friendships ?? [];
  const requests = friendships.filter((each) => standingOf(each) === 'incoming').length;
  return (
    <>
      <Card style={styles.group}>
        <ListRow
          icon="people-outline"
          title="Friends"
          caption={friends > 0 ? plural(friends, 'friend') : 'Find people by their handle'}
          onPress={() => router.push('/friends')}
        >
          {requests > 0 && (
            <View>
              <Tag accent label={plural(requests, 'request')} />
            </View>
          )}
        </ListRow>
        <ListRow
          last
          icon="create-outline"
          title="Edit profile"
          caption="Name, handle, visibility and home area"
          onPress={() => router.push('/profile/edit')}
        />
      </Card>
      <Card style={styles.group}>
        <SignOutRow />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: 4 } });
