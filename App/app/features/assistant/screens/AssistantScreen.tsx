import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { aiRefusal } from '@home-equipment/data/rules/plans';

import EmptyState from '@app/components/EmptyState';
import Page from '@app/components/Page';
import { useCurrentProperty, useNow, usePropertyAccess } from '@app/data';

import Chat from '../components/Chat';

export default function AssistantScreen(): ReactElement {
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const access = usePropertyAccess(property?.id);
  const now = useNow();
  if (!property || !access) return <Page title="Assistant" loading />;

  const refusal =
    aiRefusal(access.owner, property, 'assistant', now) ?? access.readOnly;
  if (!refusal) return <Chat key={property.id} property={property} />;

  const isOwner = access.role === 'owner';
  const action =
    refusal.reason === 'not_locked'
      ? {
          label: 'Lock home base',
          onPress: () =>
            navigation.navigate('Property', { propertyId: property.id }),
        }
      : {
          label: 'Upgrade',
          onPress: () => navigation.navigate('Plans', { feature: 'assistant' }),
        };
  return (
    <Page title="Assistant">
      <EmptyState
        icon="lock"
        title="The assistant is locked"
        message={
          isOwner
            ? refusal.message
            : `${refusal.message} Ask the property's owner.`
        }
        action={isOwner ? action : undefined}
      />
    </Page>
  );
}
