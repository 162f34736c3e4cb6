// STARTER: replace this file.
export async function writeRailFiles(_outputDirectory: string): Promise<void> {}
