import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import type { Tier } from '../../../domain/household';
import { getAuthorName, getPlanUsage } from '../../../domain/householdData';
import { PLANS } from '../../../domain/plans';
import { getLocalDate } from '../../../domain/time';
import { FirstSyncState, OfflineBanner } from '../../components';
import { useAppState, useFormatter, useHouseholdData, useIsOwner, useNowMs, usePlan } from '../../hooks';
import { Illustration } from '../../illustrations';
import type { ScreenProps } from '../../navigation/routes';
import { Banner, Button, Card, EmptyState, Screen, Section, Stack, Text, useAnnouncement } from '../../primitives';
import { RESTRICTION_TEXTS, TIER_NAMES } from '../../text';
import { BenefitList } from './BenefitList';
import { OverLimitBanner } from './OverLimitBanner';
import { PlanCard } from './PlanCard';
import { getSuggestedTier, listBenefits, ORDERED_PLANS, summarizePlan } from './planSummary';
import { PurchaseButton } from './PurchaseButton';
import { getStoreBanner } from './purchaseText';
import { useOffers } from './useOffers';
import { usePurchase } from './usePurchase';

const HEADLINE_MAX_WIDTH = 290;
const DEFAULT_HEADLINE = {
  title: 'One plan covers everyone',
  message: 'Reminders and dose logging work on every plan. Members pay nothing extra.',
};

function ActivatedView({ onContinue }: { onContinue: () => void }): ReactElement {
  const plan = usePlan();
  const title = `You're on ${TIER_NAMES[plan.tier]}`;

  useAnnouncement(title);

  return (
    <Screen title="Plans" gap="none" footer={<Button label="Continue" onPress={onContinue} />}>
      <EmptyState
        illustration={<Illustration scene="together" />}
        title={title}
        message="Thank you. It's active for everyone in your household."
      />
      <Card>
        <BenefitList
          benefits={[
            { label: summarizePlan(plan), isIncluded: true },
            ...listBenefits(plan).filter(({ isIncluded }) => isIncluded),
          ]}
        />
      </Card>
    </Screen>
  );
}

export function PlansScreen({ route, navigation }: ScreenProps<'Plans'>): ReactElement {
  const { restriction, logMetricParams } = route.params ?? {};
  const data = useHouseholdData();
  const currentPlan = usePlan();
  const isOwner = useIsOwner();
  const isFirstSyncComplete = useAppState((state) => state.isFirstSyncComplete);
  const formatter = useFormatter();
  const usage = getPlanUsage(data, useNowMs());
  const offers = useOffers();
  const purchase = usePurchase();
  const scrollRef = useRef<ScrollView>(null);
  const [chosenTier, setChosenTier] = useState<Tier | null>(null);

  const { tier: storedTier, tierExpiresAt, ownerId } = data.household;
  const selectedPlan = PLANS[chosenTier ?? getSuggestedTier(currentPlan, usage, restriction)];
  const isExpired = storedTier !== currentPlan.tier;
  const expiryText =
    tierExpiresAt === null ? null : formatter.formatDate(getLocalDate(tierExpiresAt, formatter.timeZone), 'medium');
  const headline = restriction ? RESTRICTION_TEXTS[restriction] : DEFAULT_HEADLINE;
  const storeBanner = isOwner ? getStoreBanner(offers, purchase) : null;
  const storeBannerTitle = storeBanner?.title;

  useAnnouncement(storeBannerTitle);
  useEffect(() => {
    if (storeBannerTitle) scrollRef.current?.scrollTo({ y: 0 });
  }, [storeBannerTitle]);

  if (!isFirstSyncComplete)
    return (
      <Screen title="Plans">
        <FirstSyncState />
      </Screen>
    );
  if (purchase.outcome?.status === 'activated') {
    return (
      <ActivatedView
        onContinue={() => (logMetricParams ? navigation.replace('LogMetric', logMetricParams) : navigation.goBack())}
      />
    );
  }

  const canUseStore = isOwner && offers.status !== 'unavailable';
  const hasPurchaseAction = selectedPlan !== currentPlan || purchase.unredeemedReceipt !== null;
  const footer = canUseStore && hasPurchaseAction && (
    <PurchaseButton selectedPlan={selectedPlan} offers={offers} purchase={purchase} />
  );

  return (
    <Screen title="Plans" scrollRef={scrollRef} footer={footer} gap="lg">
      {storeBanner && <Banner {...storeBanner} />}
      {isOwner && !storeBanner && <OfflineBanner message="Changing or restoring a plan needs a connection." />}
      <Stack gap="xs" style={styles.headline}>
        <Text variant="heading" role="heading" align="center">
          {headline.title}
        </Text>
        <Text color="textSubtle" align="center">
          {headline.message}
        </Text>
      </Stack>

      {!isOwner && (
        <Banner
          tone="neutral"
          icon={Lock}
          title={`Only ${getAuthorName(data, ownerId)} can change the plan`}
          message="You get everything in the household's plan without buying your own."
        />
      )}
      {isExpired && (
        <Banner
          tone="neutral"
          icon={CalendarX}
          title={`${TIER_NAMES[storedTier]} ended on ${expiryText}`}
          message="You're on Free now. Nothing was deleted, and older history returns when you upgrade."
        />
      )}
      <OverLimitBanner hasPlansAction={false} />

      <Stack gap="sm" role="radiogroup" aria-label="Plan">
        {ORDERED_PLANS.map((plan) => (
          <PlanCard
            key={plan.tier}
            plan={plan}
            offer={offers.offers.find(({ tier }) => tier === plan.tier)}
            isCurrent={plan === currentPlan}
            isSelected={plan === selectedPlan}
            onSelect={() => setChosenTier(plan.tier)}
          />
        ))}
      </Stack>
      {currentPlan.tier !== 'free' && expiryText && (
        <Text variant="secondary" align="center">
          {TIER_NAMES[currentPlan.tier]} is active until {expiryText}.
        </Text>
      )}

      <Section title={`What ${TIER_NAMES[selectedPlan.tier]} includes`}>
        <BenefitList benefits={listBenefits(selectedPlan)} />
      </Section>
      {canUseStore && (
        <Button
          label="Restore purchase"
          variant="link"
          loading={purchase.pendingOperation === 'restore'}
          onPress={purchase.restorePurchase}
        />
      )}
      {isOwner && offers.status === 'ready' && (
        <Text variant="secondary" align="center">
          Paid plans renew until you cancel them in your app store.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { alignSelf: 'center', maxWidth: HEADLINE_MAX_WIDTH },
});
