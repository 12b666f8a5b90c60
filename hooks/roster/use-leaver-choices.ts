import { useState } from 'react';

import type { Leaver } from '@/domain/roster/list-leavers';

export interface LeaverChoices {
  /** Each with the chosen successor, and without the reports who are themselves selected. */
  leavers: Leaver[];
  selectedLeavers: Leaver[];
  selectedIds: ReadonlySet<string>;
  setSelected(memberIds: readonly string[], isSelected: boolean): void;
  setSuccessor(memberId: string, successorId: string | null): void;
}

/** No leaver is selected at first: an import ends nobody's access unless the admin chooses it. */
export function useLeaverChoices(suggestedLeavers: readonly Leaver[], onChange: () => void): LeaverChoices {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [successorIds, setSuccessorIds] = useState<Record<string, string | null>>({});

  const leavers = suggestedLeavers.map((leaver) => {
    const successorId = successorIds[leaver.member.id];
    return {
      ...leaver,
      reportIds: leaver.reportIds.filter((id) => !selectedIds.has(id)),
      successorId: successorId === undefined ? leaver.successorId : successorId,
    };
  });

  function setSelected(memberIds: readonly string[], isSelected: boolean): void {
    const newIds = new Set(selectedIds);
    for (const id of memberIds) {
      if (isSelected) newIds.add(id);
      else newIds.delete(id);
    }
    onChange();
    setSelectedIds(newIds);
  }

  function setSuccessor(memberId: string, successorId: string | null): void {
    onChange();
    setSuccessorIds({ ...successorIds, [memberId]: successorId });
  }

  const selectedLeavers = leavers.filter(({ member }) => selectedIds.has(member.id));
  return { leavers, selectedLeavers, selectedIds, setSelected, setSuccessor };
}
