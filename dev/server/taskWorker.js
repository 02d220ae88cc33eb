import { tsImport } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of the main thread.
const worker = await tsImport('../../server/src/tasks/worker.ts', import.meta.url);

export default worker.default;
