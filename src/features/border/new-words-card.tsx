import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { catalog } from '../../content/catalog';
import { countUnheardPairs } from '../../domain/pair-selection';
import { getBorderProgress } from '../../domain/progress';
import { formatFirstHearings, MODE_TITLES } from '../../i18n/labels';
import { useProgress } from '../../storage/store-hooks';
import { ListCard } from '../../ui/card';
import { LinkRow } from '../../ui/list-row';
import { getQuizHref } from '../../ui/routes';

export function NewWordsCard({ borderId }: { readonly borderId: string }): ReactNode {
  const { i18n, t } = useLingui();
  const progress = useProgress();
  const { firstHearingCount, firstHearingCorrectCount } = getBorderProgress(progress, borderId);
  const hasUnheardPairs = countUnheardPairs(catalog, progress, borderId) > 0;
  return (
    <ListCard>
      <LinkRow
        icon={BookOpen}
        title={hasUnheardPairs ? i18n._(MODE_TITLES.newWords) : t`More words`}
        subtitle={
          firstHearingCount > 0
            ? formatFirstHearings(i18n, firstHearingCorrectCount, firstHearingCount)
            : t`Can you hear it in other words too?`
        }
        onPress={() => router.navigate(getQuizHref({ mode: 'newWords', borderIds: [borderId] }))}
      />
    </ListCard>
  );
}
