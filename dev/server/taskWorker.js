import { tsImport } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of the main thread.
export default await tsImport('../../server/src/tasks/worker.ts', import.meta.url);
