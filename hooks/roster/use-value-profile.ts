import { useEffect, useState } from 'react';

import type { ColumnMapping } from '@/domain/roster/column-mapping';
import type { RosterTable } from '@/domain/roster/read-roster-table';
import { profileValues, type ValueProfile } from '@/domain/roster/reading-rules';
import { runStepsInSlices } from '@/domain/scheduling/steps';

/** Null until `table` is first profiled. After a change of `mapping`, the previous profile until the next is ready. */
export function useValueProfile(table: RosterTable, mapping: ColumnMapping): ValueProfile | null {
  const [result, setResult] = useState<{ table: RosterTable; valueProfile: ValueProfile } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void runStepsInSlices(profileValues(table.records, mapping)).then((valueProfile) => {
      if (isCurrent) setResult({ table, valueProfile });
    });
    return () => {
      isCurrent = false;
    };
  }, [table, mapping]);

  return result?.table === table ? result.valueProfile : null;
}
