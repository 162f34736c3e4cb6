// STARTER: replace this file.
export type Interpreter = object;

export function createInterpreter(_dependencies: object): Interpreter {
  return {};
}
