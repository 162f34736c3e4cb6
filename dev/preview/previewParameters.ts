// Navigation rewrites the page's URL, so the parameters are kept in session storage for reloads.
new URLSearchParams(location.search).forEach((value, name) => sessionStorage.setItem(name, value));

/** Returns a query parameter of the URL with which the preview was opened. */
export function findPreviewParameter(name: 'api' | 'card' | 'speech'): string | undefined {
  return sessionStorage.getItem(name) ?? undefined;
}
