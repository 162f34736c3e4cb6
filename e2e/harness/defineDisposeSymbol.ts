// Playwright needs `Symbol.dispose` to locate an element inside an iframe. Node 20 defines it only
// in the main context, and Jest runs each test file in another.
if (!Object.hasOwn(Symbol, 'dispose')) {
  Object.defineProperty(Symbol, 'dispose', { value: Symbol.for('nodejs.dispose') });
}
