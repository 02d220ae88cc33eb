import type { Language, LocalizedText } from '../language';
import { METRIC_NAMES } from '../measurements';

/** The columns that describe a person. A scale import does not read them. */
export const PATIENT_FIELDS = ['name', 'lastName', 'email', 'phone', 'birthDate', 'sex', 'externalId'] as const;

export const READING_FIELDS = [
  'date',
  'time',
  'weightKg',
  'weightLb',
  'heightCm',
  'heightM',
  'heightIn',
  'waistCm',
  'waistIn',
  'hipCm',
  'hipIn',
  'bodyFatPct',
  'fatMassKg',
  'fatMassLb',
] as const;

export const IMPORT_FIELDS = [...PATIENT_FIELDS, ...READING_FIELDS, 'source'] as const;

/** What a column holds: an attribute and, for a number, its unit. */
export type ImportField = (typeof IMPORT_FIELDS)[number];

export type ImportUnit = 'kg' | 'lb' | 'cm' | 'm' | 'in' | '%';

export const ATTRIBUTE_NAMES = {
  name: { en: 'Name', es: 'Nombre' },
  lastName: { en: 'Last name', es: 'Apellidos' },
  email: { en: 'Email', es: 'Correo electrónico' },
  phone: { en: 'Phone', es: 'Teléfono' },
  birthDate: { en: 'Birth date', es: 'Fecha de nacimiento' },
  sex: { en: 'Sex', es: 'Sexo' },
  externalId: { en: 'Patient ID', es: 'ID de paciente' },
  date: { en: 'Measurement date', es: 'Fecha de la medición' },
  time: { en: 'Time', es: 'Hora' },
  weight: METRIC_NAMES.weightKg,
  height: METRIC_NAMES.heightCm,
  waist: METRIC_NAMES.waistCm,
  hip: METRIC_NAMES.hipCm,
  bodyFat: METRIC_NAMES.bodyFatPct,
  fatMass: { en: 'Fat mass', es: 'Masa grasa' },
  source: { en: 'Source', es: 'Origen' },
} satisfies Record<string, LocalizedText>;

export type ImportAttribute = keyof typeof ATTRIBUTE_NAMES;

export const FIELD_DEFINITIONS: Record<ImportField, { attribute: ImportAttribute; unit?: ImportUnit }> = {
  name: { attribute: 'name' },
  lastName: { attribute: 'lastName' },
  email: { attribute: 'email' },
  phone: { attribute: 'phone' },
  birthDate: { attribute: 'birthDate' },
  sex: { attribute: 'sex' },
  externalId: { attribute: 'externalId' },
  date: { attribute: 'date' },
  time: { attribute: 'time' },
  weightKg: { attribute: 'weight', unit: 'kg' },
  weightLb: { attribute: 'weight', unit: 'lb' },
  heightCm: { attribute: 'height', unit: 'cm' },
  heightM: { attribute: 'height', unit: 'm' },
  heightIn: { attribute: 'height', unit: 'in' },
  waistCm: { attribute: 'waist', unit: 'cm' },
  waistIn: { attribute: 'waist', unit: 'in' },
  hipCm: { attribute: 'hip', unit: 'cm' },
  hipIn: { attribute: 'hip', unit: 'in' },
  bodyFatPct: { attribute: 'bodyFat', unit: '%' },
  fatMassKg: { attribute: 'fatMass', unit: 'kg' },
  fatMassLb: { attribute: 'fatMass', unit: 'lb' },
  source: { attribute: 'source' },
};

/** The field of each column by index; `null` for a column that is not imported. */
export type ColumnMapping = (ImportField | null)[];

export function formatFieldName(field: ImportField, language: Language): string {
  const { attribute, unit } = FIELD_DEFINITIONS[field];
  const name = ATTRIBUTE_NAMES[attribute][language];
  return unit ? `${name} (${unit})` : name;
}

/** An attribute has one column, except the last name: Spanish files often have a column for each surname. */
export function areFieldsExclusive(first: ImportField | null, second: ImportField | null): boolean {
  if (first === null || second === null || first === 'lastName') {
    return false;
  }
  return FIELD_DEFINITIONS[first].attribute === FIELD_DEFINITIONS[second].attribute;
}

/** Assigns `field` to the column at `columnIndex`, and unmaps the column that held its attribute. */
export function remapColumn(mapping: ColumnMapping, columnIndex: number, field: ImportField | null): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return areFieldsExclusive(currentField, field) ? null : currentField;
  });
}
