/** Runs in the page before the app, and takes away the parts of Intl that Hermes lacks. */
export function limitIntlToHermes(missingParts: string[]) {
  for (const part of missingParts) {
    Reflect.deleteProperty(Intl, part);
  }
  Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
    construct(NumberFormat, [locale, options]) {
      if (options?.notation === 'compact') {
        throw new RangeError('Hermes on iOS has no compact numbers');
      }
      return new NumberFormat(locale, options);
    },
  });
}
