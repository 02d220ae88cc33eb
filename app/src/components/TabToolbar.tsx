import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../constants/layoutStyles';
import { useIsWide } from '../hooks/useIsWide';
import { VisibleToPatientPill } from './VisibleToPatientPill';

/** The top row of a profile tab that the patient can read. On a phone `action` takes the whole row. */
export function TabToolbar({ action }: { action: ReactNode }) {
  const isWide = useIsWide();
  if (!isWide) {
    return action;
  }
  return (
    <View style={layoutStyles.wrappingRow}>
      <VisibleToPatientPill />
      <View style={layoutStyles.fill} />
      {action}
    </View>
  );
}
