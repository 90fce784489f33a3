import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import type { QuoteRequest } from '@chulgo/domain';
import { usePreviousBidQuery } from '../../api/bids';
import { Chip } from '../../components/Chip';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { spacing } from '../../theme';
import { useAllTemplates } from '../templates/useAllTemplates';
import { bidValuesSchema, useBidFields, type BidValues } from './bidValues';
import { filledFrom, type Source } from './fill';
import { FormNote } from './FormNote';
import { TemplatePicker } from './TemplatePicker';
import { textFields } from './terms/values';

/** The last bid on this model and the templates for this product, each one tap away. */
export function QuickFill({ request }: { request: QuoteRequest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getValues, reset, setValue, subscribe } = useBidFields();
  const lastBid = usePreviousBidQuery(request.id).data?.bid;
  const { templates, query } = useAllTemplates();
  const [picking, setPicking] = useState(false);
  const [loaded, setLoaded] = useState<Source>();
  const [undo, setUndo] = useState<{ values: BidValues; loaded?: Source }>();

  // Undoing after a further change would lose that change.
  useEffect(() => {
    const filled = JSON.stringify(getValues());
    return (
      undo &&
      subscribe({
        formState: { values: true },
        callback() {
          if (JSON.stringify(getValues()) !== filled) {
            setUndo(undefined);
          }
        },
      })
    );
  }, [getValues, subscribe, undo]);

  const nameOf = (source: Source) =>
    'name' in source
      ? source.name
      : t('bids.form.lastBid', { payment: format.won(source.monthlyPayment) });

  function show(values: BidValues) {
    reset(values);
    for (const field of textFields.filter(name => values[name])) {
      setValue(field, values[field], {
        shouldTouch: true,
        shouldValidate: true,
      });
    }
  }

  function load(source: Source) {
    const values = bidValuesSchema.parse(getValues());
    Keyboard.dismiss();
    show(filledFrom(source, values, request, loaded));
    setUndo({ values, loaded });
    setLoaded(source);
    setPicking(false);
  }

  function takeBack() {
    if (undo) {
      show(undo.values);
      setLoaded(undo.loaded);
      setUndo(undefined);
    }
  }

  const fitting = (templates ?? []).filter(
    ({ productType }) => !productType || productType === request.productType,
  );

  return (
    <>
      <FlatList<Source>
        horizontal
        data={lastBid ? [lastBid, ...fitting] : fitting}
        ListHeaderComponent={
          <Chip
            icon="albums-outline"
            label={t('bids.form.loadTemplate')}
            onPress={() => setPicking(true)}
          />
        }
        renderItem={({ item }) => (
          <Chip label={nameOf(item)} onPress={() => load(item)} />
        )}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={[layout.row, layout.gutter]}
      />
      {loaded && (
        <FormNote
          note={t('bids.form.filledFrom', { name: nameOf(loaded) })}
          title={t('bids.form.undo')}
          disabled={!undo}
          onPress={takeBack}
        />
      )}
      {picking && (
        <TemplatePicker
          templates={templates && [...new Set([...fitting, ...templates])]}
          query={query}
          onPick={load}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
});
