import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RatingTile } from '@/components/results/rating-tile';
import { Author, AuthoredText } from '@/components/reviews/authored-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { canCalibrate } from '@/domain/calibration/calibration';
import type { OverallRating, RatingMove } from '@/domain/calibration/overall-rating';
import type { Cycle } from '@/domain/cycles/cycle';
import { formatTimestamp } from '@/domain/dates/format-date';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { useNow } from '@/hooks/dates/use-now';

import { MoveRatingSheet } from './move-rating-sheet';

interface RatingCardProps {
  cycle: Cycle;
  subject: DirectoryMember;
  overallRating: OverallRating | undefined;
  isReleased: boolean;
  /** Offers an admin the move, while the cycle allows one. */
  isMovable: boolean;
}

function describeMove({ fromRating, toRating, movedAt }: RatingMove, now: number): string {
  const change = fromRating === null ? `Rated ${toRating}` : `Moved from ${fromRating} to ${toRating}`;
  return `${change} · ${formatTimestamp(movedAt, now)}`;
}

/** The overall rating with its history, for the subject's manager and admins. */
export function RatingCard({
  cycle,
  subject,
  overallRating,
  isReleased,
  isMovable,
}: RatingCardProps): ReactElement {
  const { role } = useCurrentMember();
  const now = useNow();
  const [isMoving, setIsMoving] = useState(false);
  const moves = overallRating?.moves ?? [];
  const name = getFirstName(subject);

  return (
    <Card style={styles.card}>
      <RatingTile rating={overallRating?.rating ?? null} settings={cycle.settings} />
      {moves.length > 0 && overallRating?.reviewerId && (
        <Author
          authorId={overallRating.reviewerId}
          caption={`Rated ${overallRating.proposedRating} in the manager review`}
        />
      )}
      {moves.map((move, index) => (
        <AuthoredText
          key={index}
          authorId={move.adminId}
          caption={describeMove(move, now)}
          text={move.reason}
        />
      ))}
      {(moves.length > 0 || !isReleased) && (
        <Notice
          inline
          icon="lock"
          message={`${name} sees only the final rating${isReleased ? '' : ', with their results'}.`}
        />
      )}
      {role === 'admin' && isMovable && canCalibrate(cycle) && (
        <>
          <Button
            label={overallRating ? 'Change rating' : 'Give a rating'}
            icon="tune"
            variant="secondary"
            onPress={() => setIsMoving(true)}
          />
          <MoveRatingSheet
            visible={isMoving}
            cycle={cycle}
            subject={subject}
            current={overallRating}
            onClose={() => setIsMoving(false)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
