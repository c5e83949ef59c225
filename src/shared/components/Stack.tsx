import { View, type ViewProps } from 'react-native';
import { spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Lays the children out horizontally, centered on the cross axis. */
  isRow?: boolean;
  isWrapping?: boolean;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export default function Stack({
  gap,
  isRow,
  isWrapping,
  isFlexible,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: spacing[gap] },
        isRow && { flexDirection: 'row', alignItems: 'center' },
        isWrapping && { flexWrap: 'wrap' },
        isFlexible && { flex: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
