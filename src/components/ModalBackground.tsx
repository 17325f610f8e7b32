import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Hides `children` from screen readers while a sheet or a dialog covers them. */
export function ModalBackground({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
