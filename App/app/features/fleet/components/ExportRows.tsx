import type { ReactElement } from 'react';

import type { ReportScope } from '@home-equipment/data/api/fleet';

import TaskRow from '@app/components/TaskRow';

import usePortfolio from '../hooks/usePortfolio';

interface Props {
  propertyId: string;
  /** `subject` names the scope in the file's name. */
  onExport: (scope: ReportScope, subject: string) => Promise<void>;
}

/** Exports one property or, where there are several, all of them. */
export default function ExportRows({
  propertyId,
  onExport,
}: Props): ReactElement | null {
  const { property, properties } = usePortfolio(propertyId);
  if (!property) return null;
  return (
    <>
      <TaskRow
        title="Export CSV"
        subtitle={property.name}
        icon="export-variant"
        task={() => onExport({ propertyId, scope: 'one' }, property.name)}
      />
      {properties.length > 1 && (
        <TaskRow
          title="Export all properties"
          icon="export-variant"
          task={() => onExport({ propertyId, scope: 'all' }, 'All properties')}
        />
      )}
    </>
  );
}
