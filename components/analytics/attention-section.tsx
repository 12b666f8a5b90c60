import type { ReactElement, ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import type { AnalyticsScope } from '@/domain/analytics/analytics';
import type { Finding } from '@/domain/analytics/findings';

import { FindingRow } from './finding-row';

interface AttentionSectionProps {
  findings: readonly Finding[];
  scope: AnalyticsScope;
  /** Shown when there is no finding. Null while a source is loading. */
  emptyMessage: string | null;
  children?: ReactNode;
}

export function AttentionSection({
  findings,
  scope,
  emptyMessage,
  children,
}: AttentionSectionProps): ReactElement | null {
  if (findings.length === 0 && !children) {
    return emptyMessage === null ? null : (
      <Notice tone="success" icon="check-circle" message={emptyMessage} />
    );
  }
  return (
    <>
      <SectionHeader title="Needs attention" />
      {findings.length > 0 && (
        <ListGroup>
          {findings.map((finding) => (
            <FindingRow key={`${finding.kind}-${finding.id}`} finding={finding} scope={scope} />
          ))}
        </ListGroup>
      )}
      {children}
    </>
  );
}
