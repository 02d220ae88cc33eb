import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@mesura/domain/imports';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { beforeAll, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createNutritionist, setUpTestServer } from '../../../dev/testing';
import { previewFile, sendImport } from './testing/importFile';

const CLEAN_LINES = [
  'Nombre,Sexo,Fecha,Peso (kg),Talla (cm),Cintura (cm),% Grasa',
  'Begoña Muñoz,M,2024-01-15,70.5,165.5,82.5,31.2',
  'José Peña,H,2024-09-20,93.5,175,,',
];

const SEMICOLON_LINES = CLEAN_LINES.map((line) => line.replaceAll(',', ';').replaceAll('.', ','));

const EXPECTED_PREVIEW = {
  problems: [],
  patients: [
    {
      name: 'Begoña Muñoz',
      sex: 'female',
      measurements: [{ date: '2024-01-15', weightKg: 70.5, heightCm: 165.5, waistCm: 82.5, bodyFatPct: 31.2 }],
    },
    { name: 'José Peña', sex: 'male', measurements: [{ date: '2024-09-20', bmi: 30.5, waistCm: null }] },
  ],
};

const WORKSHEET_ROWS = [
  CLEAN_LINES[0].split(','),
  ['Begoña Muñoz', 'M', new Date('2024-01-15T23:30Z'), 70.5, 165.5, 82.5, 0.312],
  ['José Peña', 'H', new Date('2024-09-20'), 93.5, 175],
];

const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

const server = setUpTestServer();
let nutritionist;

beforeAll(async () => {
  nutritionist = await createNutritionist(server.url);
});

function createWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' }));
  return writeExcelFile(sheets).toBuffer();
}

async function createEditedWorkbook(xmlPattern, replacement) {
  const entries = unzipSync(await createWorkbook({ Visits: WORKSHEET_ROWS }));
  const xml = strFromU8(entries[WORKSHEET_PATH]).replace(xmlPattern, replacement);
  return zipSync({ ...entries, [WORKSHEET_PATH]: strToU8(xml) });
}

function createWorkbookWithXml(extraXml) {
  return createEditedWorkbook('</sheetData>', `${extraXml}$&`);
}

/** Returns a workbook that unpacks to 40 MB, while its zip headers declare 1 MB. */
async function createUnderstatedWorkbook() {
  const workbook = Buffer.from(await createWorkbookWithXml(' '.repeat(40_000_000)));
  // The size is 8 bytes before the name in a local header, and 22 bytes before it in the central directory.
  workbook.writeUInt32LE(1_000_000, workbook.indexOf(WORKSHEET_PATH) - 8);
  workbook.writeUInt32LE(1_000_000, workbook.lastIndexOf(WORKSHEET_PATH) - 22);
  return workbook;
}

function createPatientList(rowCount) {
  return ['Name', ...Array.from({ length: rowCount }, (_, index) => `Patient ${index}`)];
}

describe('a CSV file gives the same preview', () => {
  test.each([
    ['commas', CLEAN_LINES],
    ['semicolons and decimal commas', SEMICOLON_LINES],
    ['tabs', CLEAN_LINES.map((line) => line.replaceAll(',', '\t'))],
    ['a title above the header', ['Consulta Vega, pacientes, 2024', '', ...SEMICOLON_LINES]],
    ['a separator hint', ['sep=;', ...SEMICOLON_LINES]],
    ['empty rows', CLEAN_LINES.flatMap((line) => [line, '', ',,,,,,'])],
    ['mixed line ends', [`${CLEAN_LINES[0]}\r`, `${CLEAN_LINES[1]}\r${CLEAN_LINES[2]}`]],
    ['a row of units', ['Nombre,Sexo,Fecha,Peso,Talla,Cintura,Grasa', ',,,kg,cm,cm,%', ...CLEAN_LINES.slice(1)]],
    ['reversed columns', CLEAN_LINES.map((line) => line.split(',').reverse().join())],
  ])('with %s', async (_variant, lines) => {
    expect(await previewFile(nutritionist, lines)).toMatchObject(EXPECTED_PREVIEW);
  });

  test.each(['utf-8', 'windows-1252', 'utf-16le', 'utf-16be'])('in %s', async (encoding) => {
    const bytes = iconv.encode(SEMICOLON_LINES.join('\r\n'), encoding, { addBOM: true });
    expect(await previewFile(nutritionist, bytes)).toMatchObject(EXPECTED_PREVIEW);
  });

  test('in UTF-16 without a byte-order mark', async () => {
    const bytes = Buffer.from(SEMICOLON_LINES.join('\r\n'), 'utf16le');
    expect(await previewFile(nutritionist, bytes)).toMatchObject(EXPECTED_PREVIEW);
  });
});

describe('a workbook', () => {
  const SHEETS = { Contacts: [['Name'], ['Tom Becker']], Visits: [['Consulta Vega'], [], ...WORKSHEET_ROWS] };

  test('is read from the sheet with the most known headers', async () => {
    const preview = await previewFile(nutritionist, await createWorkbook(SHEETS));
    expect(preview).toMatchObject({ ...EXPECTED_PREVIEW, sheet: 'Visits', sheets: ['Contacts', 'Visits'] });
  });

  test('reports an error cell in an optional column, and keeps the rest of its measurement', async () => {
    const workbook = await createEditedWorkbook(/<c r="G2".*?<\/c>/, '<c r="G2" t="e"><f>1/0</f><v>#DIV/0!</v></c>');
    const { patients, problems } = await previewFile(nutritionist, workbook);
    expect(problems).toEqual([{ row: 2, message: expect.stringContaining('Body fat “#DIV/0!”') }]);
    expect(patients[0].measurements).toMatchObject([{ weightKg: 70.5, bodyFatPct: null }]);
  });

  test('is read from the chosen sheet', async () => {
    const { patients } = await previewFile(nutritionist, await createWorkbook(SHEETS), { sheet: 'Contacts' });
    expect(patients).toMatchObject([{ name: 'Tom Becker' }]);
  });
});

describe('columns', () => {
  test.each([
    ['Weight (lb),Height (in)', '154,69', { weightKg: 69.85, heightCm: 175.26 }],
    ['Peso en libras,Estatura (m)', '154,1.755', { weightKg: 69.85, heightCm: 175.5 }],
    ['Weight (lbs),Height (ft/in)', '154,5 ft 9 in', { weightKg: 69.85, heightCm: 175.26 }],
    ['Weight,Height', '70,1.75', { weightKg: 70, heightCm: 175 }],
    ['Weight,Height', `154 lbs,5'9"`, { weightKg: 69.85, heightCm: 175.26 }],
  ])('%s convert %s', async (headers, values, expected) => {
    const { patients } = await previewFile(nutritionist, [`Name,Date,${headers}`, `Ana,2024-03-01,${values}`]);
    expect(patients[0].measurements).toMatchObject([expected]);
  });

  test('without a unit are marked', async () => {
    const { columns } = await previewFile(nutritionist, ['Name,Weight,Height (cm)', 'Ana,70,175']);
    expect(columns.map(({ isUnitAssumed }) => isUnitAssumed)).toEqual([false, true, false]);
  });

  test.each([
    ['Weight (lb),Height (in),Waist', '154,69,32', 'Waist'],
    ['Weight,Height', `154,5'9"`, 'Weight'],
  ])('%s give a problem for the one without a unit in %s', async (headers, values, expectedColumn) => {
    const { problems } = await previewFile(nutritionist, [`Name,Date,${headers}`, `Ana,2024-03-01,${values}`]);
    expect(problems).toEqual([
      { row: 1, message: expect.stringContaining(`${expectedColumn}: This column has no unit`) },
    ]);
  });

  test('with a repeated header give a problem', async () => {
    const { problems } = await previewFile(nutritionist, [
      'Name,Date,Height,Weight,Weight',
      'Ana,2024-03-01,175,70,68',
    ]);
    expect(problems).toEqual([{ row: 1, message: expect.stringContaining('Weight: Several columns') }]);
  });

  test('of surnames join the name', async () => {
    const { patients } = await previewFile(nutritionist, [
      'Apellido paterno,Apellido materno,Nombre',
      'Ruiz,Soler,Ana',
    ]);
    expect(patients).toMatchObject([{ name: 'Ana Ruiz Soler' }]);
  });

  test('with unknown headers can be mapped', async () => {
    const lines = ['Who,Notes,When,Mass,Size', 'Ana,Fine,2024-03-01,154,175'];
    const { patients } = await previewFile(nutritionist, lines, { mapping: 'name,,date,weightLb,heightCm' });
    expect(patients).toMatchObject([{ name: 'Ana', measurements: [{ weightKg: 69.85 }] }]);
  });

  test.each([
    ['Who,Date,Weight', 'No column holds the patient’s name'],
    ['Name,When,Weight', 'without a date column'],
  ])('%s give a problem that names the missing one', async (header, expectedMessage) => {
    const { problems } = await previewFile(nutritionist, [header, 'Ana,2024-03-01,70']);
    expect(problems).toEqual([{ row: 1, message: expect.stringContaining(expectedMessage) }]);
  });
});

describe('a problem names its row and cause', () => {
  test.each([
    ['Ana,,2024-03-01,400.1,175', 'Weight “400.1”: Enter a value from 2 to 400 kg.'],
    ['Ana,,2024-03-01,70,49.9', 'Height “49.9”: Enter a value from 50 to 250 cm.'],
    ['Ana,,2024-03-01,about 70,175', 'Weight “about 70”: Enter a number.'],
    ['Ana,,2024-03-01,70 cm,175', 'Weight “70 cm”'],
    ['Ana,,2024-02-30,70,175', 'not a valid date'],
    ['Ana,,2099-03-01,70,175', 'cannot be in the future'],
    ['Ana,,1024-03-01,70,175', 'between 1900 and 2099'],
    ['Ana,,,70,175', 'The date is missing.'],
    ['Ana,,2024-03-01,,175', 'The weight is missing.'],
    ['Ana,,2024-03-01,70,', 'No height is known'],
    ['Ana,,2024-03-01,154,69', 'impossible BMI'],
    ['Ana,,2024-03-01,70,69', 'impossible BMI'],
    ['#REF!,,2024-03-01,70,175', 'Name “#REF!”'],
    ['Ana,,2024-03-01,70,55,175', 'more cells than headers'],
    ['Ana,ana@,2024-03-01,70,175', 'Email “ana@”'],
    [',,2024-03-01,70,175', 'The name is missing.'],
    ['-----,,,,', 'a divider'],
    ['Total,,,70,175', 'may be a total'],
  ])('for %s', async (line, expectedMessage) => {
    const { patients, problems } = await previewFile(nutritionist, ['Name,Email,Date,Weight,Height', '', line]);
    expect(problems).toEqual([{ row: 3, message: expect.stringContaining(expectedMessage) }]);
    expect(patients.flatMap(({ measurements }) => measurements)).toEqual([]);
  });

  test('in the language of the account', async () => {
    const spanishNutritionist = await createNutritionist(server.url, { language: 'es' });
    const { problems } = await previewFile(spanishNutritionist, ['Nombre,Sexo', 'Alex,M']);
    expect(problems).toEqual([{ row: 2, message: 'Sexo «M»: Escribe Mujer, Hombre u Otro. Se omite este valor.' }]);
  });
});

test('a file with exactly the maximum number of rows is read', async () => {
  const { patients } = await previewFile(nutritionist, createPatientList(MAX_IMPORT_ROW_COUNT));
  expect(patients).toHaveLength(MAX_IMPORT_ROW_COUNT);
});

test.each([
  ['a file over 10 MB', () => Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), 413, '10 MB'],
  ['one row too many', () => createPatientList(MAX_IMPORT_ROW_COUNT + 1), 413, '50,000 rows'],
  ['a row of separators', () => ['Name', ','.repeat(100_000)], 413, '256 columns'],
  ['a small workbook that unpacks to a huge one', () => createWorkbookWithXml(' '.repeat(40_000_000)), 413, '32 MB'],
  ['a workbook whose headers understate its size', createUnderstatedWorkbook, 413, '32 MB'],
  ['a workbook with a distant row', () => createWorkbookWithXml('<row r="999999999"/>'), 413, 'cells'],
  [
    'a workbook with a distant cell',
    () => createWorkbookWithXml('<row r="40000"><c r="XFD40000"><v>1</v></c></row>'),
    413,
    '256 columns',
  ],
  ['megabytes of separators', () => ['Name', ','.repeat(9_000_000)], 413, '2,000,000 cells'],
  ['an empty file', () => [''], 422, 'no data'],
  ['a header alone', () => ['Name,Email'], 422, 'no data'],
  ['an unclosed quote', () => ['Name', '"Ana', 'Tom'], 422, 'Row 2'],
  ['a truncated workbook', async () => (await createWorkbookWithXml('')).subarray(0, 500), 422, 'damaged'],
  ['a zip of other files', () => zipSync({ 'notes.txt': strToU8('Ana') }), 422, 'another format'],
  ['an .xls workbook', () => Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), 422, 'another format'],
])('%s is refused with a message that names the cause', async (_file, createContent, status, expectedMessage) => {
  expect(await sendImport(nutritionist, await createContent())).toMatchObject({
    status,
    body: { message: expect.stringContaining(expectedMessage) },
  });
});
