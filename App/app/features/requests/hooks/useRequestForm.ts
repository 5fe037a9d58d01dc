import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { today } from '@home-equipment/data/dates';
import {
  MAX_PREFERRED_DATES,
  refusesReplies,
  replyAddress,
  requestDetails,
  type RequestType,
} from '@home-equipment/data/entities/service-request';
import { calendarDate } from '@home-equipment/data/fields';
import { newId } from '@home-equipment/data/ids';

import { useAccount, useRecord } from '@app/data';

import { useRequests } from './useRequests';

const requestForm = requestDetails.extend({
  preferredDates: z.array(
    calendarDate
      .refine(date => date >= today(), 'Enter today or a later day')
      .nullable(),
  ),
  replyTo: replyAddress.optional(),
});

export type RequestControl = Control<z.infer<typeof requestForm>>;

export interface RequestStart {
  assetId: string;
  type: RequestType;
  message?: string;
}

interface RequestForm {
  control: RequestControl;
  isDirty: boolean;
  submit(): Promise<void>;
}

export function useRequestForm(
  { assetId, type, message = '' }: RequestStart,
  onDone: () => void,
): RequestForm {
  const { send } = useRequests(assetId);
  const { user } = useAccount();
  const partnerId = useRecord('asset', assetId).data?.partnerId;
  const [id] = useState(newId);
  const { control, handleSubmit, formState } = useForm<
    z.infer<typeof requestForm>
  >({
    resolver: zodResolver(requestForm),
    defaultValues: {
      type,
      message,
      replyTo: refusesReplies(user.email) ? '' : undefined,
      preferredDates: Array<null>(MAX_PREFERRED_DATES).fill(null),
    },
  });
  const submit = handleSubmit(async values => {
    const preferredDates = [
      ...new Set(values.preferredDates.filter(date => date !== null)),
    ];
    await send(id, { ...values, preferredDates, partnerId });
    onDone();
  });
  return { control, isDirty: formState.isDirty, submit };
}
