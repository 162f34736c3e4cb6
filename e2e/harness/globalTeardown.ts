export default async function stopServers(): Promise<void> {
  await Promise.all(globalThis.runningServers.map((server) => server.stop()));
}
