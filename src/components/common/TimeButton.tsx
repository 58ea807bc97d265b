import type { ReactNode } from 'react';
import { Button } from './Button';

interface TimeButtonProps {
  formattedTime: string;
  accessibilityLabel: string;
  onPress: () => void;
}

export function TimeButton({
  formattedTime,
  accessibilityLabel,
  onPress,
}: TimeButtonProps): ReactNode {
  return (
    <Button
      variant="tonal"
      label={formattedTime}
      accessibilityLabel={`${accessibilityLabel}, ${formattedTime}`}
      onPress={onPress}
    />
  );
}
