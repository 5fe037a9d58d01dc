import { type ReactElement, useContext, useMemo } from 'react';

import { useMutation, useQuery } from '@tanstack/react-query';

import { type Plan, PLANS } from '@home-equipment/data/entities/account';
import { featureRefusal, PLAN_NAMES } from '@home-equipment/data/rules/plans';

import Banner from '@app/components/Banner';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import { useAccount, useDevice, useNow } from '@app/data';
import useToast from '@app/hooks/useToast';
import { logFailure } from '@app/log';
import type { ScreenProps } from '@app/routes';

import { BillingContext } from '../billing';
import PlanContents from '../components/PlanContents';
import StoreLinks from '../components/StoreLinks';
import { trialStatus } from '../planWords';
import { createStoreBilling } from '../storeBilling';

const ANY_NETWORK = { networkMode: 'always', retry: false } as const;

export default function PlansScreen({
  route,
}: ScreenProps<'Plans'>): ReactElement {
  const device = useDevice();
  const { user } = useAccount();
  const now = useNow();
  const toast = useToast();
  const provided = useContext(BillingContext);
  const billing = useMemo(
    () => provided ?? createStoreBilling(device),
    [provided, device],
  );
  const current = useQuery({
    ...ANY_NETWORK,
    queryKey: ['plan', user.id, user.plan],
    queryFn: billing.getPlan,
  });
  const offer = useQuery({
    ...ANY_NETWORK,
    queryKey: ['planOffer', user.id],
    queryFn: billing.getOffer,
  });
  const change = useMutation({
    ...ANY_NETWORK,
    async mutationFn(wanted: Plan | 'restore') {
      if (wanted === 'restore') {
        const restored = await billing.restore();
        return toast(
          restored === 'free'
            ? 'No subscription was found.'
            : `You are on ${PLAN_NAMES[restored]}.`,
        );
      }
      const result = await billing.purchase(wanted);
      if (result === 'purchased') toast(`You are on ${PLAN_NAMES[wanted]}.`);
      if (result === 'pending')
        toast(
          'The store has yet to finish this. Your plan changes once it has.',
        );
    },
    onError: error => logFailure('Changing the plan', error),
    onSettled: () => current.refetch(),
  });

  const plan = current.data ?? user.plan;
  const isDemo = offer.data?.isDemo;
  const feature = route.params?.feature;
  const needed = feature && featureRefusal({ ...user, plan }, feature, now);
  const action = (wanted: Plan | 'restore', title: string): ReactElement => (
    <Row
      button
      title={title}
      busy={change.isPending && change.variables === wanted}
      disabled={change.isPending}
      onPress={() => change.mutate(wanted)}
    />
  );

  return (
    <Page
      title="Plans"
      notice={
        change.error && (
          <Banner
            tone="danger"
            message={change.error.message}
            onDismiss={change.reset}
          />
        )
      }
    >
      {needed && <Banner icon="lock" message={needed.message} />}
      <Group>
        <Row title="Your plan" detail={PLAN_NAMES[plan]} />
        {plan === 'free' && (
          <Row title="AI trial" subtitle={trialStatus(user, now)} />
        )}
      </Group>
      {offer.data === null && (
        <Banner
          title="No store here"
          message="The server's operator sets your plan. Ask them to change it."
        />
      )}
      {isDemo && (
        <Banner
          title="This is the demo"
          message="Try any plan. Nothing is charged."
        />
      )}
      {offer.error && (
        <Banner
          tone="warning"
          title="Prices could not be loaded"
          message={offer.error.message}
          actions={[{ label: 'Retry', onPress: () => offer.refetch() }]}
        />
      )}
      {PLANS.map(one => {
        const price = offer.data?.prices[one];
        const verb =
          !isDemo && PLANS.indexOf(one) > PLANS.indexOf(plan)
            ? 'Upgrade'
            : 'Switch';
        return (
          <Group key={one} title={PLAN_NAMES[one]}>
            <PlanContents plan={one} />
            {price ? (
              <Row
                title={price}
                subtitle={isDemo ? undefined : 'Renews until you cancel'}
              />
            ) : null}
            {price && one !== plan
              ? action(one, `${verb} to ${PLAN_NAMES[one]}`)
              : null}
          </Group>
        );
      })}
      {offer.data && !isDemo && (
        <Group footer="Your store account is charged when you confirm, and again for each period unless you cancel at least 24 hours before it starts. On a smaller plan all your data stays, and extra properties become read-only.">
          {action('restore', 'Restore purchases')}
        </Group>
      )}
      <StoreLinks links={offer.data?.links} />
    </Page>
  );
}
