import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import type { DatePickerProps } from '../device/datePicker';
import { layout } from '../styles';
import { radius, spacing } from '../theme';
import { calendarRange, dayOf } from './calendarDays';

/** The system's calendar has no frame or buttons, and needs a small phone's whole width. */
export function IosDatePicker(props: DatePickerProps) {
  const { language, labels, onPick, onCancel } = props;
  const range = calendarRange(props);
  const [chosen, setChosen] = useState(range.value);
  const { colors, mode } = useTheme().theme;
  const styles = useStyles();
  const clearOfHomeBar = {
    paddingBottom: useSafeAreaInsets().bottom + spacing.sm,
  };

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} style={layout.fill} onPress={onCancel} />
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.sheet}
          contentContainerStyle={[styles.content, clearOfHomeBar]}
        >
          <Text variant="title" role="heading" style={layout.gutter}>
            {labels.title}
          </Text>
          <DateTimePicker
            {...range}
            value={chosen}
            onValueChange={(_event, picked) => setChosen(picked)}
            display="inline"
            locale={language}
            accentColor={colors.primary}
            themeVariant={mode}
            style={styles.calendar}
          />
          <View style={[layout.gutter, layout.tight]}>
            <Button
              title={labels.confirm}
              onPress={() => onPick(dayOf(chosen))}
            />
            <Button kind="quiet" title={labels.cancel} onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 0,
    maxHeight: '90%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingTop: spacing.lg },
  calendar: { alignSelf: 'center' },
}));
