import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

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
  const lineProps = {
    d: pathData,
    fill: 'none',
    strokeDasharray: isDotted ? [widthM / 50, widthM * 2] : undefined,
  };
  return (
    <>
      <Path
        {...lineProps}
        stroke={outlineColor}
        strokeWidth={widthM + 2 * outlineWidthM}
      />
      <Path {...lineProps} stroke={color} strokeWidth={widthM} />
    </>
  );
}
