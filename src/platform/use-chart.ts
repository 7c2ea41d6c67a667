// Metro does no tree shaking, and "echarts/charts" or "echarts/components" would bundle every part.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markLine';

import { init } from 'echarts/core';
import type { EChartsInitOpts, EChartsType } from 'echarts/core';
import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';

import type { ChartProps } from '../services/components';

/**
 * Draws option into the chart element that receives the returned ref. The caller registers the
 * renderer with echarts' use().
 */
export function useChart(
  renderer: 'skia' | 'svg',
  { option, width, height }: ChartProps,
): RefObject<HTMLElement | null> {
  const elementRef = useRef<HTMLElement>(null);
  const chartRef = useRef<EChartsType>(null);

  useEffect(() => {
    // The types of echarts list only its built-in renderers.
    const chart = init(elementRef.current, null, { renderer, width, height } as EChartsInitOpts);
    chartRef.current = chart;
    return () => chart.dispose();
  }, [renderer, width, height]);

  useEffect(() => {
    chartRef.current?.setOption(option, { notMerge: true });
  }, [option, renderer, width, height]);

  return elementRef;
}
