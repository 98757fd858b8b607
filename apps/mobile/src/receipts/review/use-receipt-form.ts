import { zodResolver } from '@hookform/resolvers/zod';
import {
  createReceiptSaveSchema,
  getReceiptDetails,
  receiptDetailsSchema,
  type Receipt,
  type ReceiptDetails,
} from '@wardroom/contracts/receipts';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { writePreference } from '../../database/preferences';
import { getCalendarDate } from '../../i18n/calendar-dates';
import { useServices } from '../../services/context';
import {
  deleteUnsavedChanges,
  getUnsavedChangesPreference,
  type FormChanges,
} from '../unsaved-changes';

interface ReceiptFormState {
  form: UseFormReturn<ReceiptDetails>;
  hasChanges: boolean;
  /** The part of the validated `details` that a save must send. */
  selectChanges: (details: ReceiptDetails) => FormChanges;
  /** Deletes the stored copy of the changes, and stores no more. */
  deleteChanges: () => void;
}

type FieldName = keyof ReceiptDetails;

const FIELD_NAMES = receiptDetailsSchema.keyof().options;

function pickFields(details: ReceiptDetails, isPicked: (name: FieldName) => boolean): FormChanges {
  return Object.fromEntries(FIELD_NAMES.filter(isPicked).map(name => [name, details[name]]));
}

function findChanges(receipt: Receipt, values: ReceiptDetails): FormChanges {
  const storedDetails = getReceiptDetails(receipt);
  return pickFields(
    values,
    name => JSON.stringify(values[name]) !== JSON.stringify(storedDetails[name]),
  );
}

/** The fields that the user has not changed follow `receipt`, through a read or another device's save. */
export function useReceiptForm(receipt: Receipt, initialChanges: FormChanges): ReceiptFormState {
  const { database, capabilities } = useServices();
  const { clock, reportError } = capabilities;
  const [hasChanges, setHasChanges] = useState(Object.keys(initialChanges).length > 0);
  const shownReceipt = useRef(receipt);
  const sentChanges = useRef<FormChanges>({});
  const isFinished = useRef(false);
  const form = useForm<ReceiptDetails>({
    defaultValues: { ...getReceiptDetails(receipt), ...initialChanges },
    resolver(values, context, options) {
      const schema = createReceiptSaveSchema(values.currency, getCalendarDate(clock.now()));
      return zodResolver(schema)(values, context, options);
    },
  });
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    if (receipt === shownReceipt.current) return;
    const changes = findChanges(shownReceipt.current, getValues());
    shownReceipt.current = receipt;
    reset({ ...getReceiptDetails(receipt), ...changes });
  }, [receipt, getValues, reset]);

  useEffect(() => {
    function storeChanges(): void {
      if (isFinished.current) return;
      const changes = findChanges(shownReceipt.current, getValues());
      const preference = getUnsavedChangesPreference(shownReceipt.current.id);
      setHasChanges(Object.keys(changes).length > 0);
      writePreference(database, preference, changes).catch(reportError);
    }
    return subscribe({ formState: { values: true }, callback: storeChanges });
  }, [subscribe, getValues, database, reportError]);

  return {
    form,
    hasChanges,
    selectChanges(details) {
      // A save whose response was lost may have been applied, so its fields are sent again.
      const changes = { ...sentChanges.current, ...findChanges(receipt, getValues()) };
      sentChanges.current = pickFields(details, name => name in changes);
      return sentChanges.current;
    },
    deleteChanges() {
      isFinished.current = true;
      deleteUnsavedChanges(database, receipt.id).catch(reportError);
    },
  };
}
