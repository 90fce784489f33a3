import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  quoteBasisOf,
  type QuoteRequest,
  type TemplatePatch,
} from '@chulgo/domain';
import { Button } from '../../components/Button';
import { refusals } from '../../components/firstError';
import { NameDialog } from '../templates/NameDialog';
import { useBidFields } from './bidValues';
import { templateTermsOf, termsSchema, textFields } from './terms/values';

export function SaveAsTemplate({ request }: { request: QuoteRequest }) {
  const { t } = useTranslation();
  const { getValues, trigger } = useBidFields();
  const [fields, setFields] = useState<TemplatePatch>();
  const title = t('bids.form.saveAsTemplate');

  function askForName() {
    const terms = termsSchema.safeParse(getValues()).data;
    if (!terms) {
      const filled = textFields.filter(field => getValues(field));
      void trigger([...filled, 'services'], { shouldFocus: true }).then(() =>
        refusals.next(),
      );
      return;
    }
    const termMonths = terms.termMonths ?? request.termMonths;
    setFields({
      ...templateTermsOf(terms),
      productType: request.productType,
      quotedFor: terms.monthlyPayment
        ? quoteBasisOf(request, termMonths)
        : null,
    });
  }

  return (
    <>
      <Button
        compact
        kind="secondary"
        icon="bookmark-outline"
        title={title}
        onPress={askForName}
      />
      {fields && (
        <NameDialog
          title={title}
          fields={fields}
          onClose={() => setFields(undefined)}
        />
      )}
    </>
  );
}
