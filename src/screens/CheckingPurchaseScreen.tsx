import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { useColors } from '../context/ThemeContext';

export function CheckingPurchaseScreen(): ReactNode {
  return (
    <Screen>
      <StatusMessage
        moveId="closed-eye-rest"
        title="Checking your purchase"
        description="This takes a few seconds."
      >
        <ActivityIndicator color={useColors().primary} />
      </StatusMessage>
    </Screen>
  );
}
