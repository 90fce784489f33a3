import type { ReactElement } from 'react';
import type { DealListQuery } from '@chulgo/domain';
import { useDealsInfiniteQuery } from '../../api/deals';
import type { ListFilter } from '../../api/pages';
import { PagedList } from '../../components/PagedList';
import { DealCard } from './DealCard';

interface Props {
  filter: ListFilter<DealListQuery>;
  empty: ReactElement;
}

export function DealPages({ filter, empty }: Props) {
  return (
    <PagedList
      query={useDealsInfiniteQuery(filter)}
      renderItem={({ item }) => <DealCard deal={item} />}
      empty={empty}
    />
  );
}
