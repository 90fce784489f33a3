import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import {
  limits,
  productTypes,
  templateBasisAfter,
  templateSchema,
  type BidTemplate,
  type ProductType,
} from '@chulgo/domain';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useSubmit } from '../../components/useSubmit';
import { useFormDraft } from '../../store/useFormDraft';
import { layout } from '../../styles';
import { OfferFields } from '../bids/terms/OfferFields';
import { PriceFields } from '../bids/terms/PriceFields';
import {
  templateTermsOf,
  termsSchema,
  termsValuesOf,
  termsValuesSchema,
} from '../bids/terms/values';
import { useAllTemplates } from './useAllTemplates';
import { useSaveTemplate } from './useSaveTemplate';

const resolver = zodResolver(
  termsSchema.extend(
    templateSchema.pick({ name: true, productType: true }).shape,
  ),
);

const draftSchema = termsValuesSchema.extend({
  name: z.string(),
  productType: templateSchema.shape.productType,
});

export function TemplateForm({
  route,
}: StaticScreenProps<{ templateId?: string } | undefined>) {
  const id = route.params?.templateId;
  return id ? <SavedTemplate key={id} id={id} /> : <Form />;
}

function SavedTemplate({ id }: { id: string }) {
  const { t } = useTranslation();
  const { templates, query } = useAllTemplates();
  const template = templates?.find(saved => saved.id === id);
  const isDeleted = query.isSuccess && !query.isFetching && !query.hasNextPage;
  return template ? (
    <Form template={template} />
  ) : (
    <Screen title={t('templates.edit')}>
      {isDeleted ? (
        <EmptyState icon="bookmark-outline" title={t('templates.deleted')} />
      ) : (
        <QueryState query={query} cards={2} />
      )}
    </Screen>
  );
}

function Form({ template }: { template?: BidTemplate }) {
  const { t } = useTranslation();
  const { save, wording } = useSaveTemplate(template?.id);
  const form = useForm({
    resolver,
    mode: 'onTouched',
    defaultValues: {
      ...termsValuesOf(template ?? {}),
      name: template?.name ?? '',
      productType: template?.productType ?? null,
    },
  });
  useFormDraft(form, `template/${template?.id ?? 'new'}`, draftSchema);
  const { control } = form;
  const { field: product } = useController({ control, name: 'productType' });
  const leaveSaved = useLeaveGuard(form.formState.isDirty);
  const submit = useSubmit(
    form,
    async ({ name, productType, ...terms }) => {
      const edited = templateTermsOf(terms);
      const quotedFor = template && templateBasisAfter(template, edited);
      await save({ name, productType, ...edited, quotedFor });
      leaveSaved();
    },
    wording,
  );

  function chooseProduct(chosen: ProductType | null) {
    product.onChange(chosen);
    // An instalment hides the residual, where an error could not be seen.
    if (chosen === 'instalment') {
      form.setValue('residualPct', '', { shouldValidate: true });
      form.setValue('residualValue', '', { shouldValidate: true });
    }
  }

  const products = [
    { value: null, label: t('templates.any') },
    ...productTypes.map(value => ({
      value,
      label: t(`labels.product.${value}`),
    })),
  ];

  return (
    <FormProvider {...form}>
      <Screen
        title={t(template ? 'templates.edit' : 'templates.new')}
        subtitle={t('templates.formHint')}
        footer={
          <SubmitButton
            control={control}
            title={t('templates.save')}
            onPress={submit}
          />
        }
      >
        <View style={layout.form}>
          <TextField
            control={control}
            name="name"
            label={t('templates.name')}
            limit={limits.name}
          />
          <Field label={t('bids.fact.productType')}>
            <Segmented
              label={t('bids.fact.productType')}
              options={products}
              value={product.value}
              onChange={chooseProduct}
            />
          </Field>
          <PriceFields productType={product.value} />
          <OfferFields />
        </View>
      </Screen>
    </FormProvider>
  );
}
