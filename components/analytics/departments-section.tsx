import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ChipTabs } from '@/components/ui/chip-tabs';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import type { DepartmentComparison } from '@/domain/analytics/analytics';
import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import { formatPercentage } from '@/domain/analytics/calculate-percentage';
import { formatShortDate } from '@/domain/analytics/format-analytics';
import {
  COVERAGE_BAND_WIDTH,
  formatCoverage,
  MIN_COVERAGE_GROUP_SIZE,
} from '@/domain/analytics/meeting-coverage';
import {
  rankDepartments,
  type DepartmentMeasure,
  type RankedDepartment,
} from '@/domain/analytics/rank-departments';
import { formatCount, formatInteger } from '@/domain/text/format-count';

import { MeterRow } from './meter-row';

const MEASURE_OPTIONS = [
  { value: 'activity', label: 'Active' },
  { value: 'recognition', label: 'Recognised' },
  { value: 'meetings', label: '1:1s' },
  { value: 'reviews', label: 'Reviews' },
] as const;

function describeMeasure(
  measure: DepartmentMeasure,
  { cycleName, coverageDate }: DepartmentComparison,
): string {
  const period = `in the last ${WINDOW_DAY_COUNT} days`;
  const descriptions: Record<DepartmentMeasure, string> = {
    activity: `People who opened Peerlight ${period}.`,
    recognition: `People who received recognition ${period}.`,
    meetings: `People with a 1:1 scheduled and not skipped in the month to ${formatShortDate(coverageDate)}. To protect individuals, it’s a range, counted monthly, for groups of at least ${MIN_COVERAGE_GROUP_SIZE}.`,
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
    activity: `${formatInteger(recentlyActiveCount)} of ${people}`,
    recognition: `${formatInteger(recognisedCount)} of ${people}`,
    meetings: department.percentage === null ? 'Too small or too new to show' : undefined,
    reviews:
      reviewCount === 0
        ? 'No reviews'
        : `${formatInteger(submittedReviewCount)} of ${formatInteger(reviewCount)} submitted`,
  };
  return descriptions[measure];
}

function formatFigure(measure: DepartmentMeasure, percentage: number | null): string {
  return measure === 'meetings' && percentage !== null
    ? formatCoverage(percentage)
    : formatPercentage(percentage);
}

function getProgress(measure: DepartmentMeasure, percentage: number | null): number | null {
  if (percentage === null) return null;
  return (measure === 'meetings' ? percentage + COVERAGE_BAND_WIDTH / 2 : percentage) / 100;
}

export function DepartmentsSection(comparison: DepartmentComparison): ReactElement {
  const [measure, setMeasure] = useState<DepartmentMeasure>('activity');
  const { departments } = comparison;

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
      <SectionHeader title="By department" subtitle="Lowest first" />
      <ChipTabs options={MEASURE_OPTIONS} value={measure} onChange={setMeasure} />
      <Notice inline icon="info-outline" message={describeMeasure(measure, comparison)} />
      <ExpandableList
        items={rankDepartments(departments, measure)}
        renderItem={(department) => (
          <MeterRow
            key={department.name ?? ''}
            label={department.name ?? 'No department'}
            value={formatFigure(measure, department.percentage)}
            progress={getProgress(measure, department.percentage)}
            caption={describeCounts(measure, department)}
          />
        )}
      />
    </>
  );
}
