import { useLingui } from '@lingui/react';
import type { ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import type { BorderGroup } from '../../domain/border';
import { GROUP_DESCRIPTIONS, GROUP_TITLES } from '../../i18n/labels';
import { useLayoutMetrics } from '../../ui/layout-metrics';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { BorderTile } from './border-tile';

const MIN_TILE_WIDTH = 104;

export function BorderGroupSection({ group }: { readonly group: BorderGroup }): ReactNode {
  const { i18n } = useLingui();
  const { contentWidth, fontScale } = useLayoutMetrics();
  const rowWidth = contentWidth + SPACING.sm;
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + SPACING.sm));
  const tileWidth = Math.floor(rowWidth / Math.max(1, fittingCount)) - SPACING.sm;

  return (
    <Column gap="sm" style={{ marginTop: SPACING.sm }}>
      <Column align="flex-start">
        <Text variant="label" accessibilityRole="header">
          {i18n._(GROUP_TITLES[group])}
        </Text>
        <Text variant="caption" color="textMuted">
          {i18n._(GROUP_DESCRIPTIONS[group])}
        </Text>
      </Column>
      <Row gap="sm" align="stretch" style={{ flexWrap: 'wrap' }}>
        {catalog.borders
          .filter((border) => border.group === group)
          .map((border) => (
            <BorderTile key={border.id} border={border} width={tileWidth} />
          ))}
      </Row>
    </Column>
  );
}
