import type { ReactNode } from 'react';
import { View } from 'react-native';

interface StepIndicatorProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepIndicator({ stepNumber, stepCount }: StepIndicatorProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-[5px] w-7.5 rounded-full bg-primary ${index < stepNumber ? '' : 'opacity-20'}`}
        />
      ))}
    </View>
  );
}
