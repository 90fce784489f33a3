const fontFiles = import.meta.glob<string>(
  [
    '../../assets/fonts/*.{ttf,otf}',
    '../../node_modules/@react-native-vector-icons/ionicons/fonts/*.ttf',
  ],
  { query: '?url', import: 'default', eager: true, exhaustive: true },
);

/** As on Android, a font's family is its file's name. */
export function registerFonts(): void {
  for (const [path, url] of Object.entries(fontFiles)) {
    const family = path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'));
    document.fonts.add(new FontFace(family, `url("${url}")`));
  }
}
