import type { EChartsCoreOption } from 'echarts/core';

export interface TimePickerProps {
  /** "HH:mm". */
  readonly time: string;
  /** time, formatted for the interface locale. */
  readonly displayText: string;
  readonly locale: string;
  readonly accessibilityLabel: string;
  readonly onChange: (time: string) => void;
}

export interface ChartProps {
  /** May use the line series, the grid and markLine; no other echarts part is bundled. */
  readonly option: EChartsCoreOption;
  readonly width: number;
  readonly height: number;
}
