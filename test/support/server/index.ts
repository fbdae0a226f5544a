export { advanceClock, startServerForTest } from './lifecycle';
export { openStream } from './openStream';
export { startTestServer, type TestServer } from './startTestServer';
