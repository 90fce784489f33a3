import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { makeStyles } from '../../components/makeStyles';
import { Text } from '../../components/Text';
import { selectFilter } from '../../store/feed/selectors';
import { filterChanged } from '../../store/feed/slice';
import { useAppStore } from '../../store/hooks';
import { layout } from '../../styles';
import { radius, spacing } from '../../theme';
import { FilterFields } from './FilterFields';
import { useFilterForm } from './useFilterForm';

const snapPoints = ['92%'];

// The library labels its backdrop, handle and background in English, so they
// are kept from screen readers, which have the Close button.
function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={[layout.centered, styles.handle]}>
      <View style={styles.grip} />
    </View>
  );
}

/** Opens when it is mounted. The feed changes only on Apply. */
export function FilterSheet({ onClosed }: { onClosed(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Read rather than watched, so that Apply does not draw a sheet that is leaving.
  const store = useAppStore();
  const currentFilter = () => selectFilter(store.getState());
  const form = useFilterForm(currentFilter());
  const sheet = useRef<BottomSheetModal>(null);
  const scroll = useRef<BottomSheetScrollViewMethods>(null);
  const pricesTop = useRef(0);

  const close = useCallback(() => {
    Keyboard.dismiss();
    sheet.current?.dismiss();
    return true;
  }, []);

  // A tapped notification can take the screen away while the sheet is open.
  useFocusEffect(
    useCallback(() => {
      sheet.current?.present();
      const backButton = BackHandler.addEventListener(
        'hardwareBackPress',
        close,
      );
      return () => {
        backButton.remove();
        close();
      };
    }, [close]),
  );

  const apply = form.handleSubmit(
    chosen => {
      store.dispatch(filterChanged({ ...currentFilter(), ...chosen }));
      close();
    },
    () => scroll.current?.scrollTo({ y: pricesTop.current, animated: false }),
  );

  return (
    <BottomSheetModal
      ref={sheet}
      snapPoints={snapPoints}
      topInset={insets.top}
      enableDynamicSizing={false}
      keyboardBehavior="extend"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      handleComponent={Handle}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      onDismiss={onClosed}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={t('requests.filters')}
        style={[layout.fill, { paddingBottom: insets.bottom }]}
      >
        <View style={[layout.spread, styles.header]}>
          <Text variant="title" color="primary" role="heading" aria-level={2}>
            {t('requests.filters')}
          </Text>
          <IconButton
            icon="close-outline"
            label={t('common.close')}
            onPress={close}
          />
        </View>
        <BottomSheetScrollView
          ref={scroll}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.page}
        >
          <Deferred>
            <FilterFields control={form.control} pricesTop={pricesTop} />
          </Deferred>
        </BottomSheetScrollView>
        <View style={[layout.buttons, layout.gutter, styles.footer]}>
          <Button
            kind="secondary"
            title={t('requests.reset')}
            onPress={form.clear}
            style={layout.grow}
          />
          <Button
            title={t('requests.apply')}
            onPress={apply}
            style={styles.apply}
          />
        </View>
      </View>
    </BottomSheetModal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  handle: { height: spacing.lg },
  background: {
    borderTopLeftRadius: spacing.lg,
    borderTopRightRadius: spacing.lg,
    backgroundColor: colors.surface,
  },
  grip: {
    width: 36,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  footer: {
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  apply: { flexGrow: 3 },
}));
