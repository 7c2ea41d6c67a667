import { use as registerExtension } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import type { ReactNode, RefObject } from 'react';

import { useChart } from '../../src/platform/use-chart';
import type { ChartProps } from '../../src/services/components';

registerExtension(SVGRenderer);

/** Replaces the Skia chart, which needs CanvasKit in a browser. */
export default function BrowserChart(props: ChartProps): ReactNode {
  const chartRef = useChart('svg', props) as RefObject<HTMLDivElement | null>;
  return <div ref={chartRef} aria-hidden />;
}
