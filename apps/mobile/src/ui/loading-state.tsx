import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Spinner } from './spinner';

export function LoadingState(): ReactNode {
  return <Spinner accessibilityLabel="Loading" size="large" style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 48 } });
