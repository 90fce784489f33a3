import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { FetchFailure } from '../../components/FetchFailure';
import { listWindow } from '../../components/listWindow';
import { QueryState } from '../../components/QueryState';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useReturnToTop } from '../../components/useReturnToTop';
import { layout } from '../../styles';
import { spacing } from '../../theme';
import { DealCard, type DealCardProps } from './DealCard';
import { RefusedTicks } from './RefusedTicks';
import { SectionHeading } from './SectionHeading';
import type { useLiveDeals } from './useLiveDeals';

interface Props {
  query: ReturnType<typeof useLiveDeals>['query'];
  sections: { key: string; title: string; data: DealCardProps[] }[];
  empty: ReactElement;
  footer?: ReactElement;
}

export function DealSections({ query, sections, empty, footer }: Props) {
  const refreshControl = usePullToRefresh(query.refetch);
  const list =
    useReturnToTop<SectionList<DealCardProps, Props['sections'][number]>>();
  return (
    <SectionList
      ref={list}
      {...listWindow}
      tabIndex={0}
      sections={sections.filter(section => section.data.length > 0)}
      keyExtractor={({ deal }) => deal.id}
      renderItem={({ item }) => <DealCard {...item} />}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.title} count={section.data.length} />
      )}
      renderSectionFooter={() => <View style={styles.afterSection} />}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <>
          {query.data && (
            <FetchFailure query={query} style={styles.afterSection} />
          )}
          <RefusedTicks style={styles.afterSection} />
        </>
      }
      ListEmptyComponent={query.data ? empty : <QueryState query={query} />}
      ListFooterComponent={footer}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[layout.page, styles.list]}
    />
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  gap: { height: spacing.sm },
  afterSection: { paddingBottom: spacing.lg },
});
