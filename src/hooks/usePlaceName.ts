function getPlaceName(payloadName: string): string {
  return payloadName;
}

/** Returns a function that maps server text, which may hold a placeholder such as "{0}", to display text. */
export function usePlaceName(): (payloadName: string) => string {
  return getPlaceName;
}
