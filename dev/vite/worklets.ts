import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

/**
 * Reanimated learns what an animation depends on from its Babel plugin. Only the
 * files that define one go through Babel, which is slow.
 */
export function worklets(): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /@gorhom[\\/]bottom-sheet[\\/].*\.js$/,
        code: /worklet|useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
