import { FIELD_DEFINITIONS, IMPORT_FIELDS, type ImportAttribute, type ImportField } from '@mesura/domain/imports';
import { HEADER_SEARCH_ROW_COUNT } from '../reading/sheet';
import { indexSynonyms, splitWords, UNITS_BY_WORD } from './keywords';

const MAX_HEADER_LENGTH = 80;

/** "ft" is not a column's unit, because a height in feet is read only from a cell that marks them, as in 5'9". */
const STOP_WORDS = new Set(['of', 'the', 's', 'de', 'del', 'la', 'en', 'ft']);

const DATE_FORMAT_HINT = /\b(dd|mm|yyyy|aaaa)([/.-](dd|mm|y{2,4}|a{2,4})){2}\b/i;

/** Headers without their unit, stop words and spaces. */
const ATTRIBUTES_BY_HEADER = indexSynonyms<ImportAttribute>({
  name: `name, fullname, firstname, givenname, patient, patientname, client, clientname, nombre, nombres,
    nombrecompleto, nombreyapellido, nombreyapellidos, apellidosynombre, apellidoynombre, paciente, nombrepaciente,
    cliente, nombrecliente, primernombre, nombresyapellidos, apellidosynombres, forename`,
  lastName: `lastname, surname, familyname, apellido, apellidos, apellidopaterno, apellidomaterno, primerapellido,
    segundoapellido, apellido1, apellido2, middlename, segundonombre`,
  email: 'email, emailaddress, mail, patientemail, correo, correoe, correoelectronico, direccioncorreo',
  phone: `phone, phonenumber, telephone, mobile, mobilephone, mobilenumber, cell, cellphone, tel, telefono,
    numerotelefono, telefonomovil, movil, celular, whatsapp`,
  birthDate: 'birthdate, datebirth, dob, birthday, born, fechanacimiento, fechanac, fnacimiento, fnac, nacimiento',
  sex: 'sex, gender, sexo, genero',
  externalId: `patientid, clientid, patientnumber, idpaciente, idcliente, expediente, noexpediente, nexpediente,
    numeroexpediente, nhc, dni, curp`,
  date: `date, datetime, visitdate, datevisit, lastvisit, measurementdate, datemeasurement, timemeasurement, measuredon,
    appointmentdate, timestamp, fecha, fechayhora, fechahora, fechavisita, fechaconsulta, fechacita, fechamedicion,
    fechacontrol, ultimavisita, ultimaconsulta, fechaevaluacion, fechamedida, datemeasured, consultationdate`,
  time: 'time, hora',
  weight: 'weight, bodyweight, currentweight, wt, peso, pesocorporal, pesoactual',
  height: 'height, ht, estatura, altura, talla',
  waist:
    'waist, waistcircumference, cintura, perimetrocintura, circunferenciacintura, contornocintura, circcintura, ccintura',
  hip: 'hip, hips, hipcircumference, cadera, caderas, perimetrocadera, circunferenciacadera, contornocadera, circcadera, ccadera',
  bodyFat: 'bodyfat, fat, pbf, bf, grasa, grasacorporal, gc',
  fatMass: 'fatmass, bodyfatmass, masagrasa, masagrasacorporal',
  source: 'source, origen',
});

export interface HeaderMatch {
  field: ImportField;
  isUnitAssumed: boolean;
}

export function recognizeHeader(header: string): HeaderMatch | null {
  const spacedHeader = header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(DATE_FORMAT_HINT, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  const words = splitWords(spacedHeader).filter((word) => !STOP_WORDS.has(word));
  // The last one, because "in" is also a preposition: "Weight in kg".
  const unit = words.map((word) => UNITS_BY_WORD.get(word)).findLast(Boolean);
  let attribute = ATTRIBUTES_BY_HEADER.get(words.filter((word) => !UNITS_BY_WORD.has(word)).join(''));
  if (unit && (attribute === 'bodyFat' || attribute === 'fatMass')) {
    attribute = unit === '%' ? 'bodyFat' : 'fatMass';
  }
  const field = IMPORT_FIELDS.find((candidate) => {
    const definition = FIELD_DEFINITIONS[candidate];
    return definition.attribute === attribute && (!unit || definition.unit === unit);
  });
  return field ? { field, isUnitAssumed: unit !== FIELD_DEFINITIONS[field].unit } : null;
}

export function countKnownHeaders(cells: string[]): number {
  return new Set(cells.flatMap((cell) => recognizeHeader(cell)?.field ?? [])).size;
}

/** Returns the index of the first row with the most known headers or, when none is known, the most text cells. */
export function findHeaderIndex(rows: string[][]): number {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerCounts = candidates.map(countKnownHeaders);
  const scores = headerCounts.some(Boolean)
    ? headerCounts
    : candidates.map((cells) => cells.filter((cell) => /\p{L}/u.test(cell)).length);
  return scores.indexOf(Math.max(...scores));
}
