import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MyBag } from '@/components/bag/MyBag';
import { TodoBoard } from '@/components/todos/TodoBoard';
import { TODO_VIEWS } from '@/components/todos/todoViews';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconDisc } from '@/components/ui/IconDisc';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { space } from '@/constants/theme';
import { fireTestPush } from '@/services/pushGateway';

export default function TodosPage(): ReactNode {
  const params = useLocalSearchParams<{ view?: string }>();
  const views = Object.entries(TODO_VIEWS);
  const [shownName, shown] = views.find(([name]) => name === params.view) ?? [];
  const show = (view: string): void => router.setParams({ view });
  return (
    <Page>
      <PageHeader title="To-dos">
        {__DEV__ && (
          <IconDisc icon="notifications-outline" label="Fire a test notification" onPress={fireTestPush} />
        )}
      </PageHeader>
      <View style={styles.views}>
        <ChipRow scrolls role="tablist">
          <Chip role="tab" label="My bag" selected={!shown} light onPress={() => show('bag')} />
          {views.map(([name, { label }]) => (
            <Chip
              key={name}
              role="tab"
              label={label}
              selected={name === shownName}
              light
              onPress={() => show(name)}
            />
          ))}
        </ChipRow>
      </View>
      {shown ? <TodoBoard key={shownName} view={shown} /> : <MyBag />}
    </Page>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.gutter } });
