import type { ReactNode } from 'react';

import { TrainScreen } from '../../features/train/train-screen';
import { BorderRoute } from '../../features/navigation/border-route';

export default function TrainPage(): ReactNode {
  return <BorderRoute screen={TrainScreen} />;
}
