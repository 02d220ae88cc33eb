import { View } from 'react-native';
import { AppText, Avatar, Pill, Touchable } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import type { Tone } from '../../constants/theme';
import { styles } from './styles';

export interface PatientListRowProps {
  name: string;
  pill: { label: string; tone: Tone };
  caption?: string;
  isSelected?: boolean;
  onPress?(): void;
}

export function PatientListRow({ name, pill, caption, isSelected, onPress }: PatientListRowProps) {
  const content = (
    <>
      <Avatar name={name} />
      <View style={[layoutStyles.wrappingRow, styles.rowContent]}>
        <View style={layoutStyles.shrink}>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="muted">
              {caption}
            </AppText>
          )}
        </View>
        <Pill {...pill} />
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, isSelected && styles.selectedRow]}>
      {content}
    </Touchable>
  );
}
