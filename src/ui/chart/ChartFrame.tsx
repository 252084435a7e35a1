import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

interface ChartFrameProps {
  /** The text summary that a screen reader announces instead of the chart. */
  label: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** Renders a chart once the available width has been measured. */
export function ChartFrame({ label, height, children }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
