import { useTranslation } from 'react-i18next';
import type { DealerFile } from '@chulgo/domain';
import { Banner } from '../../components/Banner';

export function Flags({ flags }: Pick<DealerFile, 'flags'>) {
  const { t } = useTranslation();
  return flags.length > 0 ? (
    <Banner
      tone="warning"
      title={t('review.flags.title')}
      message={flags.map(flag => t(`review.flags.${flag}`)).join('\n')}
    />
  ) : null;
}
