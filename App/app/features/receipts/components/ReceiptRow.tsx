import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import { formatCents } from '@home-equipment/data/money';

import Row, { type RowProps } from '@app/components/Row';
import { useAccount } from '@app/data';
import { AttachmentThumbnail } from '@app/features/documents';
import { dotted } from '@app/utils/dotted';

interface Props extends Partial<RowProps> {
  receipt: Receipt;
  assetName?: string | null;
}

export default function ReceiptRow({
  receipt,
  assetName,
  ...row
}: Props): ReactElement {
  const navigation = useNavigation();
  const isOthers = useAccount().user.id !== receipt.byUserId;

  // Beside a button, the amount would leave the vendor no room.
  const total = formatCents(receipt.totalCents);
  return (
    <Row
      title={receipt.vendor}
      lines={2}
      subtitle={dotted(
        !!row.trailing && total,
        formatDate(receipt.date),
        assetName,
        !row.trailing && !!receipt.serviceEntryId && 'In the log',
        receipt.totalCents < 0 && 'Refund',
        receipt.isImprovement && 'Improvement',
        isOthers && receipt.byName && `Added by ${receipt.byName}`,
      )}
      detail={row.trailing ? undefined : total}
      leading={<AttachmentThumbnail documentId={receipt.documentId} />}
      onPress={() =>
        navigation.navigate('EditReceipt', {
          propertyId: receipt.propertyId,
          receiptId: receipt.id,
        })
      }
      {...row}
    />
  );
}
