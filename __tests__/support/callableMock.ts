/**
 * Replaces the HTTP response of the callable `name` with the result of `getResponse`, whose
 * argument sends the real request. Returns the spy on `fetch`.
 */
export function mockCallableResponse(name: string, getResponse) {
  const originalFetch = globalThis.fetch;
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const sendRequest = () => originalFetch(url, options);
    return String(url).endsWith(`/${name}`) ? getResponse(sendRequest) : sendRequest();
  });
}
