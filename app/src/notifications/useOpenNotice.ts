import { getCalendarDate } from '@mesura/domain/dates';
import type { Notice } from '@mesura/domain/notices';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from '../auth/useAccount';
import { useMarkNoticesRead } from '../hooks/useNotices';
import type { RootStackParams } from '../navigation/types';

type Navigation = Pick<NavigationProp<RootStackParams>, 'navigate'>;

/** Returns to the screen if it is already in the stack. */
const POP = { pop: true };

function openNutritionistScreen(navigation: Navigation, { content, patientId }: Notice): void {
  if (!patientId) {
    navigation.navigate('NutritionistTabs', { screen: 'Patients' }, POP);
  } else if (content.kind === 'appointmentMoved' || content.kind === 'appointmentReminder') {
    const date = getCalendarDate(content.startsAt, content.timeZone);
    navigation.navigate('NutritionistTabs', { screen: 'Agenda', params: { date } }, POP);
  } else if (content.kind === 'patientTransferredIn' || (content.kind === 'patientLinked' && content.isInvitedEmail)) {
    navigation.navigate('PatientProfile', { patientId, screen: 'Measurements' }, POP);
  } else {
    // This screen has the linked account and the cancelled visits.
    navigation.navigate('PatientDetails', { patientId }, POP);
  }
}

function openPatientScreen(navigation: Navigation, { content }: Notice): void {
  switch (content.kind) {
    case 'diaryCommented':
      return navigation.navigate('PatientTabs', { screen: 'Diary', params: { date: content.date } }, POP);
    case 'planPublished':
      return navigation.navigate('PatientTabs', { screen: 'Plan' }, POP);
    case 'recommendationPublished':
      return navigation.navigate('PatientRecommendations');
    case 'practiceClosed':
      return navigation.navigate('LinkNutritionist');
    default:
      return navigation.navigate('PatientVisits');
  }
}

/** Returns a function that marks a notice as read and opens the screen that it is about. */
export function useOpenNotice(): (notice: Notice) => void {
  const navigation = useNavigation();
  const { role } = useAccount().user;
  const { mutate: markRead } = useMarkNoticesRead();
  return useCallback(
    (notice) => {
      if (!notice.readAt) {
        markRead({ id: notice.id });
      }
      const openScreen = role === 'nutritionist' ? openNutritionistScreen : openPatientScreen;
      openScreen(navigation, notice);
    },
    [navigation, role, markRead],
  );
}
