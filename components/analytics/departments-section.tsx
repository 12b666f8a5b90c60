import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ChipTabs } from '@/components/ui/chip-tabs';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import { formatPercentage } from '@/domain/analytics/calculate-percentage';
import { formatNumber } from '@/domain/analytics/format-analytics';
import { MIN_COVERAGE_GROUP_SIZE } from '@/domain/analytics/meeting-coverage';
import type { OrganisationSummary } from '@/domain/analytics/organisation-summary';
import {
  rankDepartments,
  type DepartmentMeasure,
  type RankedDepartment,
} from '@/domain/analytics/rank-departments';
import { formatCount } from '@/domain/text/format-count';

import { MeterRow } from './meter-row';

const MEASURE_OPTIONS = [
  { value: 'activity', label: 'Active' },
  { value: 'recognition', label: 'Recognised' },
  { value: 'meetings', label: '1:1s' },
  { value: 'reviews', label: 'Reviews' },
] as const;

function describeMeasure(measure: DepartmentMeasure, cycleName: string | null): string {
  const period = `in the last ${WINDOW_DAY_COUNT} days`;
  const descriptions: Record<DepartmentMeasure, string> = {
    activity: `People who opened Peerlight ${period}.`,
    recognition: `People who received recognition ${period}.`,
    meetings: `People who had a 1:1 with their manager ${period}. Counted once a day, and only for groups of at least ${MIN_COVERAGE_GROUP_SIZE}, not counting an admin’s own 1:1s.`,
    reviews:
      cycleName === null
        ? 'Completion appears here once a review cycle has launched.'
        : `Reviews submitted in ${cycleName}, by who they’re about. Anonymous reviews are left out.`,
  };
  return descriptions[measure];
}

function describeCounts(measure: DepartmentMeasure, department: RankedDepartment): string | undefined {
  const { recentlyActiveCount, recognisedCount, submittedReviewCount, reviewCount } = department;
  const people = formatCount(department.activeMemberCount, 'person', 'people');
  const descriptions: Record<DepartmentMeasure, string | undefined> = {
    activity: `${formatNumber(recentlyActiveCount)} of ${people}`,
    recognition: `${formatNumber(recognisedCount)} of ${people}`,
    meetings: department.percentage === null ? 'Too small or too new to show' : undefined,
    reviews:
      reviewCount === 0
        ? 'No reviews'
        : `${formatNumber(submittedReviewCount)} of ${formatNumber(reviewCount)} submitted`,
  };
  return descriptions[measure];
}

interface DepartmentsSectionProps {
  summary: OrganisationSummary;
  subtitle: string;
}

export function DepartmentsSection({ summary, subtitle }: DepartmentsSectionProps): ReactElement {
  const [measure, setMeasure] = useState<DepartmentMeasure>('activity');
  const { departments, cycleName } = summary;

  if (departments.every(({ name }) => name === null)) {
    return (
      <>
        <SectionHeader title="By department" />
        <ListGroup>
          <ListRow
            icon="domain"
            title="No departments to compare yet"
            subtitle="They appear here once people with a department have signed in."
            onPress={() => router.navigate('/members')}
          />
        </ListGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeader title="By department" subtitle={`Lowest first · ${subtitle}`} />
      <ChipTabs options={MEASURE_OPTIONS} value={measure} onChange={setMeasure} />
      <Notice inline icon="info-outline" message={describeMeasure(measure, cycleName)} />
      <ExpandableList
        items={rankDepartments(departments, measure)}
        renderItem={(department) => (
          <MeterRow
            key={department.name ?? ''}
            label={department.name ?? 'No department'}
            value={formatPercentage(department.percentage)}
            progress={department.percentage === null ? null : department.percentage / 100}
            caption={describeCounts(measure, department)}
          />
        )}
      />
    </>
  );
}
