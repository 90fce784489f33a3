import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BidTemplate } from '@chulgo/domain';
import { useDeleteTemplateMutation } from '../../api/templates';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/confirm';
import { toastFailure } from '../../components/failures';
import { showToast } from '../../components/toast';
import { layout } from '../../styles';
import { spacing } from '../../theme';
import { TemplateSummary } from './TemplateSummary';

interface Props {
  template: BidTemplate;
  onRename(): void;
}

export function TemplateCard({ template, onRename }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [deleteTemplate, { isLoading }] = useDeleteTemplateMutation();
  const { id, name } = template;

  async function remove() {
    const agreed = await confirm({
      title: t('templates.deleteQuestion', { name }),
      message: t('templates.deleteDetail'),
      confirm: t('common.delete'),
      destructive: true,
    });
    if (agreed) {
      await deleteTemplate(id)
        .unwrap()
        .then(() => showToast(t('templates.deleted')), toastFailure);
    }
  }

  const named = (action: string) => ({
    title: action,
    label: t('templates.actionOn', { action, name }),
  });

  return (
    <Card>
      <TemplateSummary template={template} />
      <View style={[layout.wrap, styles.actions]}>
        <Button
          kind="quiet"
          {...named(t('common.edit'))}
          onPress={() =>
            navigation.navigate('TemplateForm', { templateId: id })
          }
        />
        <Button
          kind="quiet"
          {...named(t('templates.rename'))}
          onPress={onRename}
        />
        <Button
          kind="quietDanger"
          {...named(t('common.delete'))}
          loading={isLoading}
          onPress={remove}
          style={styles.delete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Lines the words, not their touch targets, up with the card's content.
  actions: { marginHorizontal: -spacing.md, marginBottom: -spacing.md },
  delete: { marginLeft: 'auto' },
});
