import type { EChartsCoreOption } from 'echarts/core';
import type { ReactNode } from 'react';

export interface TimePickerProps {
  /** "HH:mm". */
  readonly time: string;
  readonly accessibilityLabel: string;
  readonly onChange: (time: string) => void;
  /** The face of the button that opens Android's dialog. The iOS picker draws its own. */
  readonly children: ReactNode;
}

export interface ChartProps {
  /** May use the line series, the grid and markLine; no other echarts part is bundled. */
  readonly option: EChartsCoreOption;
  readonly width: number;
  readonly height: number;
}
