import type { ReactElement } from 'react';

import { CheckboxIndicator } from '@/components/ui/checkbox';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Touchable } from '@/components/ui/touchable';
import { formatDateWithYear } from '@/domain/dates/format-date';
import type { DateQuestion } from '@/domain/roster/find-date-order';
import type { DateOrder } from '@/domain/roster/parse-date';

const ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day, month, year',
  month_first: 'Month, day, year',
  year_first: 'Year, month, day',
};

interface DateOrderQuestionProps {
  question: DateQuestion;
  value: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderQuestion({ question, value, onChange }: DateOrderQuestionProps): ReactElement {
  return (
    <>
      <SectionHeader
        compact
        title={`Which date is ${question.example}?`}
        subtitle="We’ll read the other dates the same way."
      />
      <ListGroup>
        {question.options.map(({ order, date }) => (
          <Touchable key={order} role="radio" aria-checked={order === value} onPress={() => onChange(order)}>
            <ListRow
              title={formatDateWithYear(date)}
              subtitle={ORDER_LABELS[order]}
              leading={<CheckboxIndicator checked={order === value} />}
            />
          </Touchable>
        ))}
      </ListGroup>
    </>
  );
}
