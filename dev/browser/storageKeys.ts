/** Where one phone keeps its data in the browser's `localStorage`. */
export function storageKeys(phoneName: string) {
  return {
    appPrefix: `${phoneName}/app/`,
    token: `${phoneName}/token`,
    controls: `${phoneName}/controls`,
  };
}
