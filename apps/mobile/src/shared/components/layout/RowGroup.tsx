import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';

export function RowGroup({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <View key={row.key} className={`border-divider ${rowIndex > 0 ? 'border-t' : ''}`}>
            {row}
          </View>
        ))}
    </Card>
  );
}
