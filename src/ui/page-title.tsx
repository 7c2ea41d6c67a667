import type { ReactNode } from 'react';

import { useLayoutMetrics } from './layout-metrics';
import { Row } from './stack';
import { Text } from './text';
import { TOUCH_TARGET_SIZE } from './theme';

interface PageTitleProps {
  readonly title: string;
  readonly children?: ReactNode;
}

/** The large title of a tab. */
export function PageTitle({ title, children }: PageTitleProps): ReactNode {
  const { isNarrowWindow } = useLayoutMetrics();
  return (
    <Row gap="md" style={{ minHeight: TOUCH_TARGET_SIZE, justifyContent: 'space-between' }}>
      <Text
        variant={isNarrowWindow ? 'title' : 'display'}
        accessibilityRole="header"
        style={{ flexShrink: 1 }}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}
