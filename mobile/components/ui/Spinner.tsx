import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading" style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: 40 } });
