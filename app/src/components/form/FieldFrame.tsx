import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
