import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';

interface OutlinedLineProps {
  pathData: string;
  color: string;
  widthM: number;
  outlineColor: string;
  outlineWidthM: number;
  isDotted?: boolean;
}

export function OutlinedLine({
  pathData,
  color,
  widthM,
  outlineColor,
  outlineWidthM,
  isDotted,
}: OutlinedLineProps): ReactElement {
  return (
    <G
      fill="none"
      strokeDasharray={isDotted ? [widthM / 50, widthM * 2] : undefined}>
      <Path
        d={pathData}
        stroke={outlineColor}
        strokeWidth={widthM + 2 * outlineWidthM}
      />
      <Path d={pathData} stroke={color} strokeWidth={widthM} />
    </G>
  );
}
