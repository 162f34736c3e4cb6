/** Returns the address of the dev server, which listens on `apiPort` on the host of `hostUri`. */
export function getDevApiUrl(hostUri = 'localhost', apiPort = '3000'): string {
  const { hostname } = new URL(`http://${hostUri}`);
  return `http://${hostname}:${apiPort}`;
}
