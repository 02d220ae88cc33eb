import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
}

export function StatTile({ label, value, caption }: StatTileProps) {
  return (
    <Card style={styles.tile}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
      {caption ? (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 0, padding: spacing.md } });
