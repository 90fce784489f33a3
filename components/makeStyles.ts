import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import type { Palette } from '../theme';

/** RNEUI's own builds the sheet again for every component that mounts. This builds it once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: { colors: Palette }) => Styles,
) {
  const sheetFor = weakMapMemoize((colors: Palette) =>
    StyleSheet.create(describe({ colors })),
  );
  return function useStyles(): Styles {
    return sheetFor(useTheme().theme.colors);
  };
}
