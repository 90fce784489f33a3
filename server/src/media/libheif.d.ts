// The package has these types, but doesn't attach them to this entry.
declare module 'libheif-js/wasm-bundle.js' {
  import type { MainModule } from 'libheif-js/libheif-wasm/libheif';

  const libheif: MainModule;
  export default libheif;
}
