import type { ReactNode } from 'react';

import { BorderScreen } from '../../features/border/border-screen';
import { BorderRoute } from '../../features/navigation/border-route';

export default function BorderPage(): ReactNode {
  return <BorderRoute screen={BorderScreen} />;
}
