import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MyBag } from '@/components/bag/MyBag';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconDisc } from '@/components/ui/IconDisc';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { space } from '@/constants/theme';
import { fireTestPush } from '@/services/pushGateway';

export default function TodosPage(): ReactNode {
  return (
    <Page>
      <PageHeader title="To-dos">
        {__DEV__ && (
          <IconDisc icon="notifications-outline" label="Fire a test notification" onPress={fireTestPush} />
        )}
      </PageHeader>
      <View style={styles.views}>
        <ChipRow scrolls role="tablist">
          <Chip role="tab" label="My bag" selected light />
        </ChipRow>
      </View>
      <MyBag />
    </Page>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.gutter } });
