const { fork } = require('node:child_process');
const path = require('node:path');

// The server's libraries are ES modules, which Jest 29 cannot load, so the server runs in its own process.
module.exports = async function startServer() {
  const serverProcess = fork(path.resolve(__dirname, '../../../dev/testing/serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => reject(new Error(`The test server exited with code ${exitCode}`)));
  });
};
