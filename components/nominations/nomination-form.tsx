import { useState, type ReactElement } from 'react';

import { PeerRow } from '@/components/cycles/peer-options';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { navigateBack, Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { describeMember, getFirstName } from '@/domain/directory/directory-member';
import type { Nomination } from '@/domain/nominations/nomination';
import { suggestPeers, type PeerSuggestion } from '@/domain/nominations/suggest-peers';
import { describeDueDate } from '@/domain/reviews/assignment-status';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import { formatCount } from '@/domain/text/format-count';
import { useToday } from '@/hooks/dates/use-now';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import { useMemberSearch } from '@/hooks/directory/use-member-search';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useFocusedCallback } from '@/hooks/navigation/use-focused-callback';
import { useNominationForm } from '@/hooks/nominations/use-nomination-form';
import { usePeerCandidates } from '@/hooks/nominations/use-peer-candidates';
import { createRecentRecognitionQuery } from '@/lib/nominations/nomination-queries';

const MAX_RESULT_COUNT = 8;

interface NominationFormProps {
  title: string;
  cycle: Cycle;
  nomination: Nomination;
}

export function NominationForm({ title, cycle, nomination }: NominationFormProps): ReactElement {
  const session = useSession();
  const member = useCurrentMember();
  const approver = useOptionalMember(nomination.approverId);
  const today = useToday();
  const leaveScreen = useFocusedCallback(navigateBack);
  const { nomineeIds, hasChanges, isSubmitting, changeNominees, submit } = useNominationForm(
    cycle,
    nomination,
    leaveScreen,
  );
  const candidates = usePeerCandidates(cycle, member.id);
  const suggestions = suggestPeers(member, candidates, [
    ...useLiveQuery(createRecentRecognitionQuery(session, 'received')).items,
    ...useLiveQuery(createRecentRecognitionQuery(session, 'given')).items,
  ]);
  const [query, setQuery] = useState('');
  const { matches, isSearching } = useMemberSearch(candidates, query);
  const hasQuery = query.trim() !== '';
  const limit = cycle.settings.nominationLimit ?? 0;
  const isPooled = cycle.settings.peerReviews === 'pooled';
  const approverName = approver ? getFirstName(approver) : 'An admin';

  const describeOption = (option: PeerSuggestion['member']): PeerSuggestion => ({
    member: option,
    reason: describeMember(option),
  });
  const otherNominees = candidates.filter(
    (candidate) =>
      nomineeIds.includes(candidate.id) && !suggestions.some((suggestion) => suggestion.member === candidate),
  );
  const options = hasQuery
    ? matches.slice(0, MAX_RESULT_COUNT).map(describeOption)
    : [...otherNominees.map(describeOption), ...suggestions];

  return (
    <Screen
      title={title}
      subtitle={`${describeDueDate(cycle.nominationDueDate ?? cycle.dueDate, today)} · ${cycle.name}`}
      footer={
        <>
          {nomineeIds.length > limit && (
            <FieldError message={`You can nominate up to ${formatCount(limit, 'person', 'people')}.`} />
          )}
          {isPooled && nomineeIds.length > 0 && nomineeIds.length < MIN_POOL_SIZE && (
            <Notice
              inline
              tone="warning"
              message={`With fewer than ${MIN_POOL_SIZE} peers, their reviews can’t be shown.`}
            />
          )}
          <Button
            label={
              nomineeIds.length === 0
                ? 'Nominate peers'
                : `Nominate ${formatCount(nomineeIds.length, 'peer')}`
            }
            disabled={nomineeIds.length === 0 || nomineeIds.length > limit || !hasChanges}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {nomination.status === 'waiting' && (
        <Notice
          tone="info"
          icon="hourglass-top"
          message="Sent. You can change your choice until it’s approved."
        />
      )}
      <SectionHeader
        title="Who knows your work?"
        subtitle={`Choose up to ${limit}. ${approverName} has the final say.`}
      />
      <SearchField label="Search people" value={query} onChangeText={setQuery} />
      <ListGroup>
        {options.map(({ member: option, reason }) => (
          <PeerRow
            key={option.id}
            member={option}
            subtitle={reason}
            selectedIds={nomineeIds}
            onChange={changeNominees}
          />
        ))}
      </ListGroup>
      {options.length === 0 && !isSearching && (
        <Text tone="secondary">
          {hasQuery ? 'Nobody who can be your peer matches.' : 'Search for colleagues you’ve worked with.'}
        </Text>
      )}
      <Notice
        inline
        icon="lock"
        message={
          isPooled
            ? `Their reviews are anonymous, and shown only if at least ${MIN_POOL_SIZE} of them submit.`
            : 'You’ll see their reviews, with their names, in your results.'
        }
      />
    </Screen>
  );
}
