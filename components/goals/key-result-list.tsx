import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { describeTarget, formatKeyResultValue } from '@/domain/goals/format-key-result';
import type { KeyResult } from '@/domain/goals/key-result';
import { calculateKeyResultProgress } from '@/domain/goals/progress';

import { GoalProgress } from './goal-progress';

function KeyResultRow({ keyResult }: { keyResult: KeyResult }): ReactElement {
  const { kind, title, currentValue } = keyResult;
  const percentage = calculateKeyResultProgress(keyResult);
  const valueText = formatKeyResultValue(keyResult, currentValue);

  return kind === 'binary' ? (
    <ListRow
      title={title}
      trailing={
        percentage === 100 ? (
          <Badge label={valueText} icon="check" tone="success" />
        ) : (
          <Badge label={valueText} />
        )
      }
    />
  ) : (
    <ListRow title={title} subtitle={`Now ${valueText} · ${describeTarget(keyResult)}`}>
      <GoalProgress label={title} percentage={percentage} />
    </ListRow>
  );
}

export function KeyResultList({ keyResults }: { keyResults: readonly KeyResult[] }): ReactElement | null {
  if (keyResults.length === 0) return null;

  return (
    <>
      <SectionHeader compact title="Key results" />
      <ListGroup>
        {keyResults.map((keyResult) => (
          <KeyResultRow key={keyResult.id} keyResult={keyResult} />
        ))}
      </ListGroup>
    </>
  );
}
