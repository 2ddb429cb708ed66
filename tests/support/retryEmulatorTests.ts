// The Firestore emulator occasionally fails a valid commit with gRPC status UNKNOWN while
// other clients open and close listeners. A test that uses it is retried, and each error is logged.
if (expect.getState().testPath?.startsWith(`${process.cwd()}/tests/`)) {
  jest.retryTimes(2, { logErrorsBeforeRetry: true });
}
