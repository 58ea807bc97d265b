import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { PLAN_DETAILS } from '../../constants/plans';
import { useColors } from '../../context/ThemeContext';
import type { PlanOffer } from '../../services/billing';
import { PURCHASABLE_PLANS } from '../../types/entitlement';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

interface PlanListProps {
  offers: PlanOffer[];
  selectedOffer: PlanOffer | undefined;
  isDisabled: boolean;
  onSelect: (offer: PlanOffer) => void;
}

export function PlanList({
  offers,
  selectedOffer,
  isDisabled,
  onSelect,
}: PlanListProps): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.list}>
      {offers.map((offer) => {
        const { title, period } = PLAN_DETAILS[offer.plan];
        const description = period ? `Renews every ${period}` : 'Pay once';
        const isSelected = offer === selectedOffer;
        return (
          <Touchable
            key={offer.plan}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${title}, ${offer.price}, ${description}`}
            disabled={isDisabled && !isSelected}
            onPress={() => onSelect(offer)}
          >
            <Card
              background={isSelected ? 'tintGreen' : 'surface'}
              style={[styles.card, isSelected && { borderColor: colors.primary }]}
            >
              <ListRow
                leading={
                  <Icon
                    name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                    color={isSelected ? 'primary' : 'onSurfaceVariant'}
                    size={24}
                  />
                }
                title={title}
                description={description}
                trailing={<AppText preset="title">{offer.price}</AppText>}
              />
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PlanListSkeleton(): ReactNode {
  return (
    <View aria-hidden style={styles.list}>
      {PURCHASABLE_PLANS.map((plan) => (
        <Card key={plan} style={styles.skeleton}>
          <Card background="surfaceVariant" style={[styles.skeletonLine, { width: '30%' }]} />
          <Card background="surfaceVariant" style={[styles.skeletonLine, { width: '55%' }]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  card: { borderWidth: 2, borderColor: 'transparent' },
  skeleton: { height: 70, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  skeletonLine: { height: 12, boxShadow: [] },
});
