import { type ReactElement, useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartMarks } from '../../domain/charts/marks';

interface MarksProps {
  marks: ChartMarks;
  color: string;
  lineWidth: number;
}

export function Marks({ marks, color, lineWidth }: MarksProps): ReactElement {
  const gradientId = `area${useId().replace(/\W/g, '')}`;
  return (
    <G fill={color} strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.3} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={marks.areaPath} fill={`url(#${gradientId})`} />
      <Path d={marks.bandPath} fillOpacity={0.2} />
      <Path d={marks.stemPath} fill="none" stroke={color} strokeOpacity={0.5} strokeWidth={lineWidth} />
      <Path d={marks.linePath} fill="none" stroke={color} strokeWidth={lineWidth} />
      <Path d={marks.solidPath} />
    </G>
  );
}
