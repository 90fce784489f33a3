import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DealerFile } from '@chulgo/domain';
import { useDealerHistoryInfiniteQuery } from '../../api/review';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout } from '../../styles';
import { spacing } from '../../theme';
import { DealsCard } from './DealsCard';
import { DecisionButton } from './DecisionButton';
import { DetailsCard } from './DetailsCard';
import { Flags } from './Flags';
import { HistoryRow } from './HistoryRow';
import { IdCardLink } from './IdCardLink';
import { ProfileCard } from './ProfileCard';
import { useDealerFile } from './useDealerFile';

export function DealerDetail({
  route,
}: StaticScreenProps<{ dealerId: string }>) {
  const { dealerId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, file } = useDealerFile(dealerId);
  const history = useDealerHistoryInfiniteQuery(dealerId);
  if (!file) {
    return (
      <Screen title={t('review.dealer')}>
        <QueryState query={query} cards={2} />
      </Screen>
    );
  }
  const actions = {
    draft: null,
    rejected: null,
    pending: (
      <Button
        title={t('review.dealers.openApplication')}
        onPress={() => navigation.navigate('DealerApplication', { dealerId })}
      />
    ),
    // Keyed, so that a dialog opened for one decision never turns into the other.
    approved: (
      <DecisionButton
        key="suspend"
        decision="suspend"
        kind="secondary"
        file={file}
      />
    ),
    suspended: (
      <DecisionButton key="reinstate" decision="reinstate" file={file} />
    ),
  };
  const refetch = () => Promise.all([query.refetch(), history.refetch()]);
  return (
    <Screen
      title={file.name}
      subtitle={file.dealership}
      scroll={false}
      footer={actions[file.status]}
    >
      <PagedList
        query={{ ...history, refetch }}
        // Often it holds no control, and a keyboard must still scroll it.
        tabIndex={0}
        header={<Summary file={file} />}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        empty={<Text color="muted">{t('review.history.empty')}</Text>}
      />
    </Screen>
  );
}

function Summary({ file }: { file: DealerFile }) {
  const { t } = useTranslation();
  const { suspendReason, rejectReason, idCardPath } = file;
  return (
    <View style={layout.stack}>
      {suspendReason ? (
        <Banner
          tone="error"
          title={t('review.dealers.suspendedFor')}
          message={suspendReason}
        />
      ) : null}
      {rejectReason ? (
        <Banner
          tone="neutral"
          title={t('review.dealers.rejectedFor')}
          message={rejectReason}
        />
      ) : null}
      <Flags flags={file.flags} />
      <DetailsCard file={file} />
      {(file.status === 'approved' || file.status === 'suspended') && (
        <DealsCard file={file} />
      )}
      <ProfileCard profile={file} />
      {idCardPath ? <IdCardLink path={idCardPath} /> : null}
      <Text
        variant="title"
        role="heading"
        aria-level={2}
        style={styles.heading}
      >
        {t('review.history.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
