import { ThemeProvider } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, StatusBar, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '../styles';
import { spacing, themes } from '../theme';
import { IconButton } from './IconButton';
import { PrivatePhoto } from './PrivatePhoto';
import { Text } from './Text';
import { useZoom } from './useZoom';

interface Props {
  path: string;
  label: string;
  onClose(): void;
}

/** Open while it is mounted. A modal is a window of its own, so it needs its own providers. */
export function PhotoViewer(props: Props) {
  return (
    <Modal
      aria-label={props.label}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeProvider theme={themes.dark}>
        <GestureHandlerRootView style={styles.room}>
          <SafeAreaProvider>
            <Viewer {...props} />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

function Viewer({ path, label, onClose }: Props) {
  const { t } = useTranslation();
  const [{ width, height }, setStage] = useState({ width: 0, height: 0 });
  const [degrees, setDegrees] = useState(0);
  const zoom = useZoom(width, height);
  const turned = {
    ...(degrees % 180 ? { width: height, height: width } : { width, height }),
    transform: [{ rotate: `${degrees}deg` }],
  };
  return (
    <SafeAreaView style={layout.fill}>
      <View style={[layout.row, styles.top]}>
        <Text variant="title" numberOfLines={1} style={layout.fill}>
          {label}
        </Text>
        <IconButton
          icon="close-outline"
          color="text"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      <GestureDetector gesture={zoom.gesture}>
        <View
          onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
          style={styles.stage}
        >
          <Animated.View
            style={[StyleSheet.absoluteFill, layout.centered, zoom.style]}
          >
            <PrivatePhoto
              path={path}
              label={label}
              fit="contain"
              style={[styles.photo, turned]}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.tools}>
        <IconButton
          icon="remove-circle-outline"
          color="text"
          label={t('photos.zoomOut')}
          onPress={() => zoom.zoomBy(1 / 2)}
        />
        <IconButton
          icon="add-circle-outline"
          color="text"
          label={t('photos.zoomIn')}
          onPress={() => zoom.zoomBy(2)}
        />
        <IconButton
          icon="refresh-outline"
          color="text"
          label={t('photos.turn')}
          onPress={() => setDegrees((degrees + 90) % 360)}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: 'black' },
  top: { padding: spacing.sm, paddingLeft: spacing.lg },
  stage: { flex: 1, overflow: 'hidden' },
  photo: { borderRadius: 0, backgroundColor: 'transparent' },
  tools: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.md,
  },
});
