import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconBadge, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatAction, RESOURCE_ICONS, type Resource } from './resourceText';

interface MenuAction {
  label: string;
  icon: IconName;
  variant: 'secondary' | 'danger';
  onPress(): void;
}

interface ResourceMenuProps {
  resource: Resource;
  actions: MenuAction[];
}

/** The "..." button of a ResourceRow, and the sheet that it opens. */
export function ResourceMenu({ resource, actions }: ResourceMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="-ml-2 -mr-2.5">
      <IconButton
        // One service can have several rows, so the label includes the action.
        label={`Options for ${resource.title}, ${formatAction(resource)}`}
        icon="ellipsis-horizontal"
        variant="muted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={resource.title}
          artwork={<IconBadge name={RESOURCE_ICONS[resource.type]} size={56} />}
          onClose={() => setIsOpen(false)}
        >
          <Text selectable color="textSecondary" className="-mt-2.5 mb-2 text-center">
            {resource.value}
          </Text>
          {actions.map(({ onPress, ...buttonProps }) => (
            <Button
              key={buttonProps.label}
              {...buttonProps}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            />
          ))}
          <Button label="Cancel" variant="plain" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </View>
  );
}
