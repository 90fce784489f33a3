import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BidTemplate } from '@chulgo/domain';
import { useTemplatesInfiniteQuery } from '../../api/templates';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { NameDialog } from './NameDialog';
import { TemplateCard } from './TemplateCard';

export function Templates() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTemplatesInfiniteQuery();
  const [renaming, setRenaming] = useState<BidTemplate>();
  return (
    <Screen
      title={t('templates.title')}
      subtitle={t('templates.subtitle')}
      scroll={false}
      footer={
        <Button
          icon="add-outline"
          title={t('templates.new')}
          onPress={() => navigation.navigate('TemplateForm')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <TemplateCard template={item} onRename={() => setRenaming(item)} />
        )}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('templates.empty')}
            message={t('templates.emptyDetail')}
          />
        }
      />
      {renaming && (
        <NameDialog
          title={t('templates.rename')}
          templateId={renaming.id}
          fields={{ name: renaming.name }}
          onClose={() => setRenaming(undefined)}
        />
      )}
    </Screen>
  );
}
