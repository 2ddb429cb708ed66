/** For tests that cause failures on purpose, which the app and the SDK log as warnings. */
export function silenceWarnings(): void {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}
