import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import type { Border } from '../../domain/border';

interface BorderRouteProps {
  readonly screen: ComponentType<{ readonly border: Border }>;
}

/** Resolves the route's borderId. A link with an unknown id opens the map. */
export function BorderRoute({ screen: BorderScreen }: BorderRouteProps): ReactNode {
  const { borderId } = useLocalSearchParams<{ borderId: string }>();
  const border = catalog.findBorder(borderId);
  return border ? <BorderScreen key={border.id} border={border} /> : <Redirect href="/" />;
}
