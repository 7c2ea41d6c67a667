import { useLingui } from '@lingui/react';
import { clamp } from 'es-toolkit';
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
// A tile's widest line, its IPA symbols, grows no further than this.
const MAX_TILE_SCALE = 1.5;

export function BorderGroupSection({ group }: { readonly group: BorderGroup }): ReactNode {
  const { i18n } = useLingui();
  const { contentWidth, fontScale } = useLayoutMetrics();
  const rowWidth = contentWidth + SPACING.sm;
  const minTileWidth = MIN_TILE_WIDTH * clamp(fontScale, 1, MAX_TILE_SCALE);
  const fittingCount = Math.floor(rowWidth / (minTileWidth + SPACING.sm));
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
