import { useEffect, useRef, type PropsWithChildren } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View, type ScrollView } from 'react-native';
import { ApplicantFields } from '../../components/ApplicantFields';
import { Card } from '../../components/Card';
import { makeStyles } from '../../components/makeStyles';
import { OpenablePhoto } from '../../components/OpenablePhoto';
import { PhotoButtons } from '../../components/PhotoButtons';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { UploadRow } from '../../components/UploadRow';
import { selectOffline } from '../../store/connection';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles';
import { radius } from '../../theme';
import { IdCardDrawing } from './IdCardDrawing';
import { RejectionReason } from './RejectionReason';
import type { useApplicationForm } from './useApplicationForm';

interface Props {
  title: string;
  subtitle: string;
  action: string;
  application: ReturnType<typeof useApplicationForm>;
}

export function ApplicationForm({
  action,
  application,
  children,
  ...header
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const offline = useAppSelector(selectOffline);
  const { form, picked, upload, onFile, pick, submit } = application;
  const label = t('application.idCard');

  // The upload's progress and failure show at the top.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0 });
  }, [upload?.failure]);

  function photo() {
    if (picked) {
      return (
        <View accessible role="img" aria-label={label} style={styles.photo}>
          <Image
            aria-hidden
            source={{ uri: picked }}
            resizeMode="contain"
            style={layout.fill}
          />
        </View>
      );
    }
    if (upload) {
      return <UploadRow upload={upload} onRetry={submit} />;
    }
    return onFile ? (
      <OpenablePhoto
        path={onFile}
        label={label}
        fit="contain"
        style={styles.photo}
      />
    ) : (
      <View aria-hidden style={styles.photo}>
        <IdCardDrawing />
      </View>
    );
  }

  return (
    <Screen
      {...header}
      scrollRef={scroll}
      footer={
        <SubmitButton
          control={form.control}
          title={action}
          disabled={offline}
          onPress={submit}
        />
      }
    >
      <RejectionReason />
      <Card title={label} style={layout.stack}>
        {photo()}
        <Text variant="caption" color="muted">
          {t('application.photoAdvice')}
        </Text>
        <PhotoButtons disabled={form.formState.isSubmitting} onPicked={pick} />
      </Card>
      <Card title={t('application.details')} style={layout.form}>
        <FormProvider {...form}>
          <ApplicantFields />
        </FormProvider>
      </Card>
      {children}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  photo: {
    width: '100%',
    aspectRatio: 1.6,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
}));
