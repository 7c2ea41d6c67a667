import SkiaCanvas, { SkiaRenderer } from '@wuba/react-native-echarts/skiaChart';
import { use as registerExtension } from 'echarts/core';
import type { ReactElement } from 'react';

import type { ChartProps } from '../services/components';
import { useChart } from './use-chart';

registerExtension(SkiaRenderer);

export default function SkiaChart(props: ChartProps): ReactElement {
  const chartRef = useChart('skia', props);
  return (
    <SkiaCanvas ref={chartRef} width={props.width} height={props.height} handleGesture={false} />
  );
}
