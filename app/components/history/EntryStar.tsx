import { memo, type ReactElement } from 'react';
import { StarButton } from '@/components/shared/StarButton';
import type { Translation } from '@/domain/history';
import { setEntryStarred } from '@/stores/history';

export const EntryStar = memo(function EntryStar({
  id,
  starred,
}: Pick<Translation, 'id' | 'starred'>): ReactElement {
  return <StarButton starred={starred} onToggle={() => void setEntryStarred(id, !starred)} />;
});
