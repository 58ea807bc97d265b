import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { IconButton } from '../components/common/IconButton';
import { Screen, ScrollContent } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { PaywallLinks } from '../components/paywall/PaywallLinks';
import { PaywallPitch } from '../components/paywall/PaywallPitch';
import { PlanList, PlanListSkeleton } from '../components/paywall/PlanList';
import { SPACING } from '../constants/layout';
import { PLAN_DETAILS } from '../constants/plans';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePlanOffers } from '../hooks/usePlanOffers';
import { useAppDispatch } from '../hooks/useStore';
import type { PlanOffer } from '../services/billing';
import { purchasePlan } from '../state/purchases';
import type { PurchasablePlan } from '../types/entitlement';
import type { RootScreenProps } from '../types/navigation';

const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'the App Store';
const PENDING_NOTE = 'Waiting for approval. No need to buy again.';
const RENEWAL_TERMS = `A purchase is required. Subscriptions renew automatically until you cancel in ${STORE_NAME}.`;

function getBuyLabel({ plan, price }: PlanOffer): string {
  const { period } = PLAN_DETAILS[plan];
  return period ? `Buy for ${price} a ${period}` : `Buy for ${price} once`;
}

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactNode {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const { offers, reloadOffers } = usePlanOffers();
  const [selectedPlan, setSelectedPlan] = useState<PurchasablePlan>('yearly');
  const [purchaseStatus, setPurchaseStatus] = useState<'idle' | 'purchasing' | 'pending'>('idle');
  const isPurchasing = purchaseStatus === 'purchasing';
  const loadedOffers = Array.isArray(offers) ? offers : [];
  const selectedOffer = loadedOffers.find(({ plan }) => plan === selectedPlan) ?? loadedOffers[0];

  async function buyOffer(offer: PlanOffer): Promise<void> {
    setPurchaseStatus('purchasing');
    const { isPending } = await dispatch(purchasePlan(offer.plan));
    setPurchaseStatus(isPending ? 'pending' : 'idle');
  }

  const actions = (
    <View style={styles.actions}>
      {purchaseStatus === 'pending' && (
        <AppText preset="label" color="highlightText" isCentered>
          {PENDING_NOTE}
        </AppText>
      )}
      {offers === 'loading' && <Button label="Loading plans" isLoading onPress={reloadOffers} />}
      {offers === 'unreachable' && <Button label="Retry" icon="refresh" onPress={reloadOffers} />}
      {selectedOffer && (
        <Button
          label={getBuyLabel(selectedOffer)}
          variant={purchaseStatus === 'pending' ? 'tonal' : 'filled'}
          isLoading={isPurchasing}
          onPress={() => buyOffer(selectedOffer)}
        />
      )}
      <AppText preset="caption" color="onSurfaceVariant" isCentered>
        {RENEWAL_TERMS}
      </AppText>
      <PaywallLinks isPurchasing={isPurchasing} />
    </View>
  );

  return (
    // Pinned actions would leave no room for the plans under large text.
    <Screen footer={!isLargeText && actions}>
      <View style={styles.body}>
        <IconButton
          icon="close"
          accessibilityLabel="Close"
          background="background"
          onPress={() => navigation.navigate('LockedSettings')}
          style={styles.closeButton}
        />
        <ScrollContent style={styles.content}>
          <PaywallPitch />
          {offers === 'loading' && <PlanListSkeleton />}
          {offers === 'unreachable' && (
            <Card>
              <StatusMessage
                moveId="distance-gaze"
                artHeightRatio={0.12}
                title="Connect to load plans"
                description="The store can't be reached."
              />
            </Card>
          )}
          {selectedOffer && (
            <PlanList
              offers={loadedOffers}
              selectedOffer={selectedOffer}
              isDisabled={isPurchasing}
              onSelect={({ plan }) => setSelectedPlan(plan)}
            />
          )}
          {isLargeText && actions}
        </ScrollContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  closeButton: { position: 'absolute', start: SPACING.xs, zIndex: 1 },
  content: { paddingBottom: 0 },
  actions: { gap: SPACING.sm },
});
