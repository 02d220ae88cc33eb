import { ATTRIBUTE_NAMES, type ImportAttribute, type ImportSummary } from '@mesura/domain/imports';
import type { Language, LocalizedText } from '@mesura/domain/language';

const MAX_LISTED_PROBLEM_COUNT = 5000;
const MAX_EXCERPT_LENGTH = 60;

export interface ProblemLog extends Pick<ImportSummary, 'problems' | 'problemCount'> {
  language: Language;
}

/** Logs one problem, whose message is `sentences` joined. A plain string is already in the log's language. */
export function logProblem(log: ProblemLog, row: number, ...sentences: (LocalizedText | string)[]): void {
  log.problemCount += 1;
  if (log.problems.length < MAX_LISTED_PROBLEM_COUNT) {
    const texts = sentences.map((sentence) => (typeof sentence === 'string' ? sentence : sentence[log.language]));
    log.problems.push({ row, message: texts.join(' ') });
  }
}

export function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function describeAttribute(attribute: ImportAttribute): LocalizedText {
  const { en, es } = ATTRIBUTE_NAMES[attribute];
  return { en: `${en}:`, es: `${es}:` };
}

/** Returns the opening of a message about one cell, such as `Weight “heavy”:`. */
export function describeCell(attribute: ImportAttribute, text: string): LocalizedText {
  const { en, es } = ATTRIBUTE_NAMES[attribute];
  const excerpt = truncateText(text);
  return { en: `${en} “${excerpt}”:`, es: `${es} «${excerpt}»:` };
}

export const CAUSES = {
  extraCells: {
    en: 'There are more cells than headers, perhaps because a value contains the separator.',
    es: 'Hay más celdas que encabezados, quizá porque un valor contiene el separador.',
  },
  notAPerson: {
    en: 'This is not a name. It may be a total, a divider or a repeated header.',
    es: 'No es un nombre. Puede ser un total, un separador o un encabezado repetido.',
  },
  formulaError: { en: 'The formula in this cell gives an error.', es: 'La fórmula de esta celda da un error.' },
  assumedMetricUnit: {
    en: 'This column has no unit and is read as metric, but another is in pounds or inches. Check it under Columns.',
    es: 'Esta columna no tiene unidad y se lee como métrica, pero otra está en libras o pulgadas. Revísala en Columnas.',
  },
  repeatedColumn: {
    en: 'Several columns have this header, and only one is read. Give each visit its own row.',
    es: 'Varias columnas tienen este encabezado y solo se lee una. Pon cada cita en su propia fila.',
  },
  noName: { en: 'The name is missing.', es: 'Falta el nombre.' },
  noDate: { en: 'The date is missing.', es: 'Falta la fecha.' },
  noWeight: { en: 'The weight is missing.', es: 'Falta el peso.' },
  noHeight: { en: 'No height is known for this patient.', es: 'No se conoce la estatura de este paciente.' },
  unknownDate: {
    en: 'This is not a valid date with a day, month and year.',
    es: 'No es una fecha válida con día, mes y año.',
  },
  ambiguousDate: {
    en: 'Choose whether the day or the month comes first.',
    es: 'Elige si va primero el día o el mes.',
  },
  unknownSex: { en: 'Write Female, Male or Other.', es: 'Escribe Mujer, Hombre u Otro.' },
  implausibleBmi: {
    en: 'The weight and height give an impossible BMI. Check their units under Columns.',
    es: 'El peso y la estatura dan un IMC imposible. Revisa sus unidades en Columnas.',
  },
  ambiguousPerson: {
    en: 'Several people have this name. Add an email or a birth date that tells them apart.',
    es: 'Hay varias personas con este nombre. Añade un correo o una fecha de nacimiento que las distinga.',
  },
  repeatedPerson: {
    en: 'Another row has this name. If this is someone else, add an email or a birth date.',
    es: 'Otra fila tiene este nombre. Si es otra persona, añade un correo o una fecha de nacimiento.',
  },
  conflictingHeight: {
    en: 'The height is far from that of the previous row with this name. If this is someone else, add an email or a birth date.',
    es: 'La estatura es muy distinta de la anterior con este nombre. Si es otra persona, añade un correo o una fecha de nacimiento.',
  },
  conflictingDetail: {
    en: 'Another row of this patient has a different value.',
    es: 'Otra fila de este paciente tiene un valor distinto.',
  },
  namesake: {
    en: 'Someone else has this name, and their details do not show that they are the same person.',
    es: 'Alguien más tiene este nombre y sus datos no indican que sean la misma persona.',
  },
  existingDetail: {
    en: 'An import does not change the details of a patient you already have.',
    es: 'Una importación no cambia los datos de un paciente que ya tienes.',
  },
  transferred: { en: 'This patient has left your practice.', es: 'Este paciente ya no está en tu consulta.' },
  revisedMeasurement: {
    en: 'These values were already corrected or removed in the patient’s file.',
    es: 'Estos valores ya se corrigieron o se eliminaron en el expediente.',
  },
} satisfies Record<string, LocalizedText>;

export const OUTCOMES = {
  rowSkipped: { en: 'The row is skipped.', es: 'Se omite la fila.' },
  patientSkipped: { en: 'Their rows are skipped.', es: 'Se omiten sus filas.' },
  measurementSkipped: { en: 'The measurement is skipped.', es: 'Se omite la medición.' },
  valueSkipped: { en: 'This value is skipped.', es: 'Se omite este valor.' },
  namesFilled: {
    en: 'This row and the others like it are read as visits of the patient above them.',
    es: 'Esta fila y las demás como ella se leen como citas del paciente que tienen encima.',
  },
  addedOnce: { en: 'The patient is added once.', es: 'El paciente se añade una sola vez.' },
  addedSeparately: { en: 'They get separate files.', es: 'Tendrán expedientes separados.' },
} satisfies Record<string, LocalizedText>;
