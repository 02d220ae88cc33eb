import Papa from 'papaparse';

export function parseCsv(bytes, options = {}) {
  return Papa.parse(new TextDecoder().decode(bytes), {
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
    ...options,
  }).data;
}
