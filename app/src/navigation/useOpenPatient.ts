import { useNavigation } from '@react-navigation/native';
import type { ProfileTabParams } from './types';

/** Returns a function that opens a patient's profile, in place of any profile that is already open. */
export function useOpenPatient(): (patientId: string, tab?: keyof ProfileTabParams) => void {
  const navigation = useNavigation();
  return (patientId, screen = 'Measurements') =>
    navigation.navigate('PatientProfile', { patientId, screen }, { pop: true });
}
