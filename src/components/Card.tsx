import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** A card that separates its children, usually ListRows, with dividers. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card className="px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
