import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { Asset } from '@home-equipment/data/entities/asset';
import type { RequestType } from '@home-equipment/data/entities/service-request';

import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { usePropertyAccess, useRecord } from '@app/data';
import useCall from '@app/hooks/useCall';
import { METRICS } from '@app/theme';
import { dotted } from '@app/utils/dotted';

import { useRequests } from '../hooks/useRequests';

import RequestRow from './RequestRow';
import RequestSheet from './RequestSheet';

export default function PartnerPanel({
  asset,
}: {
  asset: Asset;
}): ReactElement | null {
  const navigation = useNavigation();
  const call = useCall();
  const access = usePropertyAccess(asset.propertyId);
  const { data: partner } = useRecord('partner', asset.partnerId);
  const { requests } = useRequests(asset.id);
  const [type, setType] = useState<RequestType | null>(null);
  const [showsClosed, setShowsClosed] = useState(false);
  if (!partner && !requests.length) return null;

  const shown = requests.filter(one => showsClosed || one.status !== 'closed');
  const canRequest = access?.can('create', 'serviceRequest');

  return (
    <>
      <Group>
        {partner && (
          <Row
            icon="account-wrench"
            iconColor="orange"
            title={`Serviced by ${partner.name}`}
            subtitle={dotted(partner.trade, partner.phone)}
            trailing={
              partner.phone ? (
                <Button
                  small
                  variant="secondary"
                  label="Call"
                  onPress={() => call(partner.phone)}
                />
              ) : undefined
            }
          />
        )}
        {!!partner?.email && canRequest && (
          <View style={styles.requests}>
            <Button
              small
              variant="secondary"
              label="Request service"
              onPress={() => setType('service')}
            />
            <Button
              small
              variant="secondary"
              label="Request quote"
              onPress={() => setType('quote')}
            />
          </View>
        )}
        {partner && !partner.email && canRequest && (
          <Row
            button
            title="Add an e-mail address to send requests"
            onPress={() =>
              navigation.navigate('EditPartner', { partnerId: partner.id })
            }
          />
        )}
        {shown.map(request => (
          <RequestRow key={request.id} asset={asset} request={request} />
        ))}
        {shown.length < requests.length && (
          <Row
            button
            title="Show closed requests"
            onPress={() => setShowsClosed(true)}
          />
        )}
      </Group>
      {partner && type && (
        <RequestSheet
          assetId={asset.id}
          type={type}
          partner={partner}
          onClose={() => setType(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  requests: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: METRICS.margin,
    paddingBottom: 4,
  },
});
