import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { CapsuleTabBar } from '@/components/shell/CapsuleTabBar';

export default function TabsLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <CapsuleTabBar {...props} />} />;
}
