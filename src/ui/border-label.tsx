import type { ReactNode } from 'react';

import type { Border } from '../domain/border';
import { formatKeywords } from '../i18n/labels';
import { Column, Row } from './stack';
import { Text } from './text';

/** Both IPA symbols above their keywords. The parent provides the label for a screen reader. */
export function BorderLabel({ border }: { readonly border: Border }): ReactNode {
  return (
    <Column align="flex-start" style={{ flexGrow: 1 }}>
      <Row gap="sm" isLeftToRight>
        <Text variant="wordSmall" color="sideA">
          {border.sounds.A.ipa.us}
        </Text>
        <Text variant="wordSmall">·</Text>
        <Text variant="wordSmall" color="sideB">
          {border.sounds.B.ipa.us}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {formatKeywords(border)}
      </Text>
    </Column>
  );
}
