import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';

import type { RoundRequest } from '../../domain/round';
import { useOpenAudioRoute } from '../../speech/speech-hooks';
import { useStorage } from '../../storage/storage-context';
import { BlockedView, PreparingView } from './quiz-messages';
import { parseRoundRequest } from './round-request-params';
import { RoundView } from './round-view';
import { useStartedRound } from './use-started-round';

/** Starts the round that the route's parameters name. Without any, resumes the active round. */
export function QuizScreen(): ReactNode {
  const params = useLocalSearchParams<{ mode?: string; borderIds?: string }>();
  const storage = useStorage();
  const [request] = useState(() => parseRoundRequest(params, storage.getProgress()));
  const [activeRound] = useState(() => (params.mode ? null : storage.getActiveRound()));
  useOpenAudioRoute();

  if (request) return <NewRound request={request} />;
  return activeRound ? <RoundView round={activeRound} /> : <Redirect href="/" />;
}

function NewRound({ request }: { readonly request: RoundRequest }): ReactNode {
  const round = useStartedRound(request);
  if (round === 'preparing') return <PreparingView />;
  if (round === 'blocked') return <BlockedView borderIds={request.borderIds} />;
  return <RoundView round={round} />;
}
