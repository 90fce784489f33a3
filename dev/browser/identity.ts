/** Phones with different names share a browser and nothing else. */
export const phoneName =
  new URLSearchParams(window.location.search).get('phone') ?? 'A';

export const networkUrl = `${window.location.origin}/phones/${phoneName}`;
export const apiUrl = `${networkUrl}/api`;
