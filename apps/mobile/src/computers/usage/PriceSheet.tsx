import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  setComputerPriceEndpoint,
  type ComputerUsage,
  type Price,
} from '@wardroom/contracts/computers';
import { Text, useShowToast } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { refreshQueries } from '../../api/query-client';
import { i18n } from '../../i18n/i18n';
import { CurrencySelect } from '../../receipts/review/fields/CurrencyField';
import { useServices } from '../../services/context';
import { FormSheet } from '../../shell/FormSheet';
import { FormTextField } from '../../shell/FormTextField';
import { useStoredForm } from '../../shell/use-stored-form';
import { computerQueryKeys } from '../query-keys';
import { priceInputSchema } from './price-input';
import { formatPrice } from './usage-text';

interface PriceSheetProps {
  usage: ComputerUsage;
  /** Suggested for a computer without a price. */
  teamCurrency?: string;
  isOpen: boolean;
  onClose: () => void;
}

const storedFormSchema = z.object({ amount: z.string(), currency: z.string() });

function getEmptyAmountHint({ providerPrice, hasCustomPrice }: ComputerUsage): string | undefined {
  if (providerPrice) return i18n.t('usage.price.resetHint', { price: formatPrice(providerPrice) });
  return hasCustomPrice ? i18n.t('usage.price.clearHint') : undefined;
}

export function PriceSheet({
  usage,
  teamCurrency = '',
  isOpen,
  onClose,
}: PriceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const savedValues = {
    amount: (usage.hasCustomPrice && usage.hourlyPrice?.amount) || '',
    currency: usage.hourlyPrice?.currency ?? teamCurrency,
  };
  const form = useForm({
    resolver: zodResolver(priceInputSchema),
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const discardInput = (): void => form.reset(undefined, { keepDirtyValues: false });
  useStoredForm(form, isOpen ? `price:${usage.id}` : null, storedFormSchema);
  const currency = useController({
    control: form.control,
    name: 'currency',
    rules: { deps: 'amount' },
  });
  const mutation = useMutation({
    mutationFn: (hourlyPrice: Price | null) =>
      api.request(setComputerPriceEndpoint, {
        params: { computerId: usage.id },
        body: { hourlyPrice },
      }),
    onSuccess() {
      discardInput();
      onClose();
      showToast(t('usage.price.saved'));
    },
    // The price may have been saved although the response was lost.
    onSettled: () => void refreshQueries(queryClient, computerQueryKeys.usage),
  });

  const title = t('usage.price.title', { name: usage.name });
  return (
    <FormSheet
      isOpen={isOpen}
      label={title}
      submitLabel={t('common.save')}
      mutation={mutation}
      onSubmit={() => void form.handleSubmit(price => mutation.mutate(price))()}
      onCancel={discardInput}
      onClose={onClose}
    >
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{t('usage.price.explanation')}</Text>
      <FormTextField
        control={form.control}
        name="amount"
        label={t('usage.price.amount')}
        hint={getEmptyAmountHint(usage)}
        // In some regions iOS's decimal pad has only a comma, which is ambiguous before three decimals.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <CurrencySelect
        value={currency.field.value}
        error={currency.fieldState.error?.message}
        onChange={currency.field.onChange}
      />
    </FormSheet>
  );
}
