/** Keeps the next call of `service[methodName]` pending. The returned function resolves it. */
export function deferNextCall(service, methodName: string) {
  let resolveCall;
  const result = new Promise((resolve) => (resolveCall = resolve));
  jest.spyOn(service, methodName).mockReturnValueOnce(result);
  return async (value) => {
    resolveCall(value);
    await jest.advanceTimersByTimeAsync(0);
  };
}
