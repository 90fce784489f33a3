import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { downPaymentKindOf, type RequestDetail } from '@chulgo/domain';
import { failureOf } from '../../api/failure';
import { useRequestQuery } from '../../api/requests';
import { Countdown } from '../../components/Countdown';
import { Deferred } from '../../components/Deferred';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { spacing } from '../../theme';
import { ArrivalNotice } from './ArrivalNotice';
import { Calculator } from './Calculator';
import { DraftNotice } from './DraftNotice';
import { Figures } from './Figures';
import { QuickFill } from './QuickFill';
import { SaveAsTemplate } from './SaveAsTemplate';
import { SendBid } from './SendBid';
import { OfferFields } from './terms/OfferFields';
import { PriceFields } from './terms/PriceFields';
import { useBidForm } from './useBidForm';
import { useClosure } from './useClosure';

export function BidForm({ route }: StaticScreenProps<{ requestId: string }>) {
  const { t } = useTranslation();
  const query = useRequestQuery(route.params.requestId);
  const request = query.currentData;
  const waiting = (
    <Screen title={t('bids.form.title')}>
      <QueryState query={query} cards={2} />
    </Screen>
  );
  return (
    <Deferred fallback={waiting}>
      {request ? (
        <Form
          key={request.id}
          request={request}
          gone={failureOf(query.error).code === 'not_found'}
        />
      ) : (
        waiting
      )}
    </Deferred>
  );
}

function Form({ request, gone }: { request: RequestDetail; gone: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [refusedAsLate, setRefusedAsLate] = useState(false);
  const closure = useClosure(
    refusedAsLate ? { ...request, status: 'closed' } : request,
    gone,
  );
  const editable = closure === null;
  const { form, restored, discardDraft, markSent } = useBidForm(
    request,
    editable,
  );
  const [mode] = useState<'edit' | 'first'>(
    request.myBidStatus === 'submitted' ? 'edit' : 'first',
  );

  function finish() {
    markSent();
    showToast(t(`bids.form.${mode}.sent`));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const facts = [
    t(`labels.product.${request.productType}`),
    format.priceRange(request.priceMin, request.priceMax),
    request.downPayment &&
      [
        t(`labels.downPaymentKind.${downPaymentKindOf(request)}`),
        format.compactWon(request.downPayment),
      ].join(' '),
    request.annualMileageKm && format.km(request.annualMileageKm),
  ];
  // A line breaks between two facts, never between a figure and its unit.
  const summary = [
    format.vehicle(request),
    ...facts.map(fact => fact && fact.replace(/ /g, '\u00A0')),
  ];

  return (
    <FormProvider {...form}>
      <Screen
        title={t('bids.form.title')}
        subtitle={summary.filter(Boolean).join(' · ')}
        actions={
          editable && (
            <View style={styles.countdown}>
              <Countdown deadline={request.deadline} />
            </View>
          )
        }
        footer={
          <>
            {editable && <Figures request={request} />}
            <ArrivalNotice bid={request.myBid} />
            <SendBid
              request={request}
              closure={closure}
              title={t(`bids.form.${mode}.send`)}
              onSent={finish}
              onLate={() => setRefusedAsLate(true)}
            />
          </>
        }
      >
        {editable && restored && <DraftNotice onDiscard={discardDraft} />}
        {editable && <QuickFill request={request} />}
        <View style={layout.form}>
          <PriceFields
            productType={request.productType}
            request={request}
            editable={editable}
          />
          {editable && <Calculator request={request} />}
          <OfferFields editable={editable} />
          <SaveAsTemplate request={request} />
        </View>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  // Enlarged text wraps here, rather than push the heading away.
  countdown: { maxWidth: 136, paddingRight: spacing.sm },
});
