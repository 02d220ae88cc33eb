import { writeFoodTable } from './writeFoodTable';

writeFoodTable();
