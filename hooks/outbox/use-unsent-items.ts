import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/session-context';
import { getReasonMessage, isDeliveryUnknown } from '@/domain/errors/reason-messages';
import type { HomeTask } from '@/hooks/home/home-task';
import type { ItemDescription } from '@/lib/outbox/outbox-operation';

const MAX_SEPARATE_TASK_COUNT = 2;

export const STALLED_MESSAGE = 'It’s safe on this phone, and we’ll keep trying.';
const UNREADABLE_MESSAGE = 'This version of Peerlight can’t send it. Copy the text to send it again.';

const STATUS_PHRASES = {
  // A stalled item may have arrived, with only the response missing.
  stalled: 'is still sending',
  unconfirmed: 'may not have arrived',
  refused: 'wasn’t sent',
  unreadable: 'wasn’t sent',
};

export interface UnsentItem extends ItemDescription {
  id: string;
  status: keyof typeof STATUS_PHRASES;
  reason: string;
}

/** Returns the outbox items that need the user's attention, whatever their operation. */
export function useUnsentItems(): UnsentItem[] {
  const { outbox } = useSession();
  const unreadableItems = useStore(
    outbox.store,
    useShallow((state) => state.unreadableItems),
  );
  const failedItems = useStore(
    outbox.store,
    useShallow(({ items, attemptStatusById }) =>
      items.filter(({ id, refusal }) => refusal !== null || attemptStatusById[id] === 'stalled'),
    ),
  );

  return [
    ...failedItems.flatMap((item): UnsentItem[] => {
      const { id, refusal } = item;
      const description = outbox.describeItem(item);
      if (!description) return [];
      const refusalStatus = refusal && (isDeliveryUnknown(refusal) ? 'unconfirmed' : 'refused');
      const reason = refusal ? getReasonMessage(refusal) : STALLED_MESSAGE;
      return [{ ...description, id, status: refusalStatus ?? 'stalled', reason }];
    }),
    ...unreadableItems.map((item): UnsentItem => ({
      ...item,
      label: 'Something you wrote',
      status: 'unreadable',
      reason: UNREADABLE_MESSAGE,
    })),
  ];
}

export function useUnsentTasks(): HomeTask[] {
  const items = useUnsentItems();
  const task = { kind: 'unsent', href: '/unsent' } as const;
  if (items.length > MAX_SEPARATE_TASK_COUNT) {
    return [
      {
        ...task,
        id: 'unsent',
        title: `${items.length} things are waiting to be sent`,
        subtitle: 'See why, and try again.',
      },
    ];
  }
  return items.map(({ id, label, status, reason }) => ({
    ...task,
    id: `unsent/${id}`,
    title: `${label} ${STATUS_PHRASES[status]}`,
    subtitle: reason,
  }));
}
