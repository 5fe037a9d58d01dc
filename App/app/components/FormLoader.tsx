import { type ReactElement, useId } from 'react';

import { useQuery } from '@tanstack/react-query';

import FormModal from './FormModal';
import Gone from './Gone';

interface Props<Data> {
  title: string;
  /** Gives null where the record is gone. */
  load: () => Promise<Data | null>;
  children: (data: Data) => ReactElement;
}

/** Reads a form's starting data once, so that a later sync leaves what is typed alone. */
export default function FormLoader<Data>({
  title,
  load,
  children,
}: Props<Data>): ReactElement {
  const { data, isPending, error } = useQuery({
    queryKey: ['form', useId()],
    queryFn: load,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  if (data) return children(data);
  return (
    <FormModal title={title} loading={isPending} error={error?.message}>
      {!error && <Gone what="record" />}
    </FormModal>
  );
}
