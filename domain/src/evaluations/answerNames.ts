import type { LocalizedText } from '../language';
import type { ActivityLevel, ClinicalHistory, EvaluationAnswers, Habits } from './schemas';

export const EVALUATION_SECTION_NAMES: Record<keyof EvaluationAnswers, LocalizedText> = {
  habits: { en: 'Habits', es: 'Hábitos' },
  clinicalHistory: { en: 'Clinical history', es: 'Historia clínica' },
};

export const HABIT_NAMES: Record<keyof Habits, LocalizedText> = {
  mealsPerDay: { en: 'Meals a day', es: 'Comidas al día' },
  waterLitres: { en: 'Water a day', es: 'Agua al día' },
  sleepHours: { en: 'Sleep', es: 'Sueño' },
  activityLevel: { en: 'Activity level', es: 'Nivel de actividad' },
  alcohol: { en: 'Alcohol', es: 'Alcohol' },
  smoking: { en: 'Smoking', es: 'Tabaco' },
  notes: { en: 'Other habits', es: 'Otros hábitos' },
};

export const CLINICAL_HISTORY_NAMES: Record<keyof ClinicalHistory, LocalizedText> = {
  conditions: { en: 'Conditions', es: 'Enfermedades' },
  medications: { en: 'Medications', es: 'Medicamentos' },
  allergies: { en: 'Allergies', es: 'Alergias' },
  allergens: { en: 'Major allergens', es: 'Alérgenos principales' },
  notes: { en: 'Clinical notes', es: 'Notas clínicas' },
};

export const ACTIVITY_LEVEL_NAMES: Record<ActivityLevel, LocalizedText> = {
  inactive: { en: 'Inactive', es: 'Inactivo' },
  lowActive: { en: 'Low active', es: 'Poco activo' },
  active: { en: 'Active', es: 'Activo' },
  veryActive: { en: 'Very active', es: 'Muy activo' },
};

export const ALCOHOL_FREQUENCY_NAMES: Record<NonNullable<Habits['alcohol']>, LocalizedText> = {
  never: { en: 'Never', es: 'Nunca' },
  occasional: { en: 'Occasionally', es: 'A veces' },
  weekly: { en: 'Weekly', es: 'Cada semana' },
  daily: { en: 'Daily', es: 'A diario' },
};

export const SMOKING_STATUS_NAMES: Record<NonNullable<Habits['smoking']>, LocalizedText> = {
  never: { en: 'Never', es: 'Nunca' },
  former: { en: 'Former smoker', es: 'Lo dejó' },
  occasional: { en: 'Occasionally', es: 'A veces' },
  daily: { en: 'Daily', es: 'A diario' },
};
