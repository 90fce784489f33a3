import '@rneui/themed';
import type { Palette } from '../theme';

declare module '@rneui/themed' {
  export interface Colors extends Palette {}
}
