import type { ReactElement } from 'react';

import { MemberSearch } from '@/components/directory/member-search';
import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSession } from '@/context/session-context';
import { TONE_LABELS, toneSchema } from '@/domain/feedback/feedback';
import { useAllMembers } from '@/hooks/directory/use-directory';

import { ActiveFilters, type FilterProps } from './active-filters';

const TONE_OPTIONS = [
  { value: 'all' as const, label: 'All' },
  ...toneSchema.options.map((tone) => ({ value: tone, label: TONE_LABELS[tone] })),
];

type FeedbackFilterSheetProps = Omit<SheetProps, 'title'> & FilterProps & { canFilterByPerson: boolean };

function PersonFilter({ filter, onFilterChange }: FilterProps): ReactElement {
  const { memberId } = useSession();
  const colleagues = useAllMembers().filter(({ id }) => id !== memberId);
  const selectPerson = (personId: string | null): void => onFilterChange({ ...filter, personId });

  return (
    <Field label="Person">
      {filter.personId ? (
        <ActiveFilters filter={{ ...filter, tone: null }} onFilterChange={() => selectPerson(null)} />
      ) : (
        <MemberSearch members={colleagues} suggestionCount={0} onSelect={({ id }) => selectPerson(id)} />
      )}
    </Field>
  );
}

export function FeedbackFilterSheet({
  filter,
  onFilterChange,
  canFilterByPerson,
  ...sheetProps
}: FeedbackFilterSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps} title="Filter" footer={<Button label="Done" onPress={sheetProps.onClose} />}>
      <Field label="Tone">
        <SegmentedControl
          accessibilityLabel="Tone"
          options={TONE_OPTIONS}
          value={filter.tone ?? 'all'}
          onChange={(tone) => onFilterChange({ ...filter, tone: tone === 'all' ? null : tone })}
        />
      </Field>
      {canFilterByPerson && <PersonFilter filter={filter} onFilterChange={onFilterChange} />}
    </BottomSheet>
  );
}
