import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { DetailsCard } from './DetailsCard';
import { EarlierRejection } from './EarlierRejection';
import { Flags } from './Flags';
import { IdCard } from './IdCard';
import { useDealerFile } from './useDealerFile';
import { Verdict } from './Verdict';

export function ApplicationDetail({
  route,
}: StaticScreenProps<{ dealerId: string }>) {
  const { t } = useTranslation();
  const { query, file } = useDealerFile(route.params.dealerId);
  return (
    <Screen
      title={t('application.status')}
      subtitle={t('review.task')}
      query={query}
      footer={file && <Verdict file={file} />}
    >
      {file ? (
        <>
          <Flags flags={file.flags} />
          <EarlierRejection file={file} />
          <IdCard file={file} />
          <DetailsCard file={file} />
        </>
      ) : (
        <QueryState query={query} cards={2} />
      )}
    </Screen>
  );
}
