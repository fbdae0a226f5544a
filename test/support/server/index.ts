export { advanceClock, startServerForTest } from './lifecycle';
export { openStream } from './openStream';
export { FAST_POLLING, startTestServer, type TestServer } from './startTestServer';
