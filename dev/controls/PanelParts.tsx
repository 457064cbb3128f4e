import { useEffect, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';

const POLL_INTERVAL_MS = 500;

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({ title, children }: PanelSectionProps): ReactNode {
  return (
    <View role="group" aria-label={title} className="gap-1.5">
      <Text variant="label" color="textSecondary">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-1.5">{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({ label, isSelected = false, onPress }: PanelButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={`rounded-full border border-border px-3 py-1.5 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
    >
      <Text variant="caption" color={isSelected ? 'primaryForeground' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface PanelChoiceProps<Value> {
  title: string;
  options: Record<string, Value>;
  getValue(): Value;
  onSelect(value: Value): void;
}

/** Shows and sets one value of a fake's state. It polls, because the app changes that state too. */
export function PanelChoice<Value>({
  title,
  options,
  getValue,
  onSelect,
}: PanelChoiceProps<Value>): ReactNode {
  const [value, refreshValue] = useReducer(getValue, undefined, getValue);
  useEffect(() => {
    const timer = setInterval(refreshValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <PanelSection title={title}>
      {Object.entries(options).map(([label, option]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={option === value}
          onPress={() => {
            onSelect(option);
            refreshValue();
          }}
        />
      ))}
    </PanelSection>
  );
}
