import type { Href } from 'expo-router';

import type { RoundRequest } from '../domain/round';

export function getQuizHref({ mode, borderIds }: RoundRequest): Href {
  return { pathname: '/quiz', params: { mode, borderIds: borderIds.join(',') } };
}

export function getTrainHref(borderId: string): Href {
  return `/train/${borderId}`;
}

export function getResultHref(roundId: string): Href {
  return `/result/${roundId}`;
}
