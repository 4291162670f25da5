const { join } = require('node:path');
const { spawnServer } = require('../../server/src/testing/remote');

module.exports = async ({ rootDir }) => {
  globalThis.testServer = await spawnServer(join(rootDir, '..'));
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
};
