import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Segmented } from '../../components/Segmented';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { languageChosen, selectChosenLanguage } from '../../store/preferences';
import { layout } from '../../styles';

const choices = [null, 'ko', 'en'] as const;

export function LanguageCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectChosenLanguage);
  return (
    <Card title={t('profile.language.title')} style={layout.stack}>
      <Segmented
        label={t('profile.language.title')}
        options={choices.map(value => ({
          value,
          label: t(`profile.language.${value ?? 'device'}`),
        }))}
        value={chosen}
        onChange={language => dispatch(languageChosen(language))}
      />
    </Card>
  );
}
