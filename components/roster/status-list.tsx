import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { EmploymentStatus } from '@/domain/roster/classify-status';
import type { StatusValue } from '@/domain/roster/count-statuses';
import type { RosterAnswers } from '@/domain/roster/reading-rules';
import { getColumnLabel, type RosterColumn } from '@/domain/roster/sample-columns';
import { formatCount } from '@/domain/text/format-count';
import { getExcerpt } from '@/domain/text/get-excerpt';

interface StatusListProps {
  title: string;
  subtitle: string;
  values: readonly StatusValue[];
  columns: readonly RosterColumn[];
  answers: RosterAnswers['statuses'];
  onChange: (answers: RosterAnswers['statuses']) => void;
}

export function StatusList({
  title,
  subtitle,
  values,
  columns,
  answers,
  onChange,
}: StatusListProps): ReactElement | null {
  if (values.length === 0) return null;

  function renderValue({ key, columnIndex, value, rowCount, status }: StatusValue): ReactElement {
    const column = columns[columnIndex];
    const columnLabel = column ? getColumnLabel(column) : '';
    const valueLabel = getExcerpt(value) || 'Blank';
    const options: { label: string; status: EmploymentStatus }[] = [
      { label: 'Import', status: 'current' },
      { label: 'Skip', status: status === 'guest' ? 'guest' : 'left' },
    ];

    return (
      <ListRow
        key={key}
        title={valueLabel}
        subtitle={`${columnLabel} · ${formatCount(rowCount, 'row')}`}
        trailing={
          <View style={styles.options}>
            {options.map((option) => (
              <Chip
                key={option.label}
                label={option.label}
                accessibilityLabel={`${option.label}: ${columnLabel} is ${valueLabel}`}
                selected={(answers[key] ?? status) === option.status}
                onPress={() => onChange({ ...answers, [key]: option.status })}
              />
            ))}
          </View>
        }
      />
    );
  }

  return (
    <>
      <SectionHeader compact title={title} subtitle={subtitle} />
      <ExpandableList items={values} renderItem={renderValue} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.xs },
});
