import { useEffect, useState } from 'react';

import type { ColumnMapping } from '@/domain/roster/column-mapping';
import type { RosterTable } from '@/domain/roster/read-roster-table';
import { surveyValues, type ValueSurvey } from '@/domain/roster/reading-rules';
import { runStepsInSlices } from '@/domain/scheduling/steps';

/** Null until the table's first survey is ready. After a change of mapping, the last survey stays until the next. */
export function useValueSurvey(table: RosterTable, mapping: ColumnMapping): ValueSurvey | null {
  const [result, setResult] = useState<{ table: RosterTable; survey: ValueSurvey } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void runStepsInSlices(surveyValues(table.records, mapping)).then((survey) => {
      if (isCurrent) setResult({ table, survey });
    });
    return () => {
      isCurrent = false;
    };
  }, [table, mapping]);

  return result?.table === table ? result.survey : null;
}
