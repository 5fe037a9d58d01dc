import { useNavigation } from '@react-navigation/native';

import { featureRefusal } from '@home-equipment/data/rules/plans';

import { useAccount, useNow, useProperties } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';

/** Opens the form, or offers the plan that allows another property. */
export default function useAddProperty(): () => Promise<void> {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { user } = useAccount();
  const now = useNow();
  const ownsOne = useProperties().some(one => one.ownerId === user.id);
  return async () => {
    const refusal = ownsOne && featureRefusal(user, 'manyProperties', now);
    if (!refusal) return navigation.navigate('EditProperty');
    const wantsPlans = await confirm({
      title: 'Upgrade to Fleet',
      message: refusal.message,
      confirmLabel: 'See plans',
      cancelLabel: 'Not now',
    });
    if (wantsPlans) navigation.navigate('Plans', { feature: 'manyProperties' });
  };
}
