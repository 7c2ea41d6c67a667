import { useLingui } from '@lingui/react/macro';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { SegmentedControl } from '../../ui/segmented-control';
import { SpeedSlider } from '../../ui/speed-slider';
import { Column, Row } from '../../ui/stack';
import type { Train } from './use-train';

export function TrainControls({ train }: { readonly train: Train }): ReactNode {
  const { t } = useLingui();
  const { options, changeOptions, isPlayingAll } = train;
  return (
    <>
      <SpeedSlider
        accessibilityLabel={t`Speed`}
        speed={options.speed}
        onChange={(speed) => changeOptions({ speed })}
      />
      <Row gap="sm">
        <Column isFlexible>
          <SegmentedControl
            accessibilityLabel={t`Playback order`}
            options={[
              { value: 'pairs', label: t({ message: 'In pairs', comment: 'Order: row by row.' }) },
              {
                value: 'sides',
                label: t({ message: 'One side first', comment: 'Order: column by column.' }),
              },
            ]}
            value={options.order}
            onChange={(order) => changeOptions({ order })}
          />
        </Column>
        <IconButton
          icon={Repeat}
          accessibilityLabel={t({ message: 'Repeat', comment: 'Toggle: loop the playback.' })}
          isToggle
          isHighlighted={options.isRepeating}
          onPress={() => changeOptions({ isRepeating: !options.isRepeating })}
        />
      </Row>
      <Button
        variant="filled"
        icon={isPlayingAll ? Square : Play}
        label={isPlayingAll ? t`Stop` : t`Play all`}
        onPress={train.togglePlayAll}
      />
    </>
  );
}
