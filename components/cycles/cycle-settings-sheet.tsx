import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetCanvas } from '@/components/reviews/sheet-canvas';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { MAX_NOMINATION_LIMIT } from '@/domain/cycles/cycle-input';
import type { CycleSettings } from '@/domain/cycles/cycle-settings';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import { formatCount } from '@/domain/text/format-count';

const DEFAULT_NOMINATION_LIMIT = 5;

interface CycleSettingsSheetProps {
  visible: boolean;
  settings: CycleSettings;
  onChange: (changes: Partial<CycleSettings>) => void;
  onClose: () => void;
}

function NominationLimitRow({
  limit,
  onChange,
}: {
  limit: number;
  onChange: (limit: number) => void;
}): ReactElement {
  return (
    <ListRow
      title={`Up to ${formatCount(limit, 'peer')} each`}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="remove-circle-outline"
            label="Fewer peers"
            repeatable
            disabled={limit === 1}
            onPress={() => onChange(limit - 1)}
          />
          <IconButton
            icon="add-circle-outline"
            label="More peers"
            repeatable
            disabled={limit === MAX_NOMINATION_LIMIT}
            onPress={() => onChange(limit + 1)}
          />
        </View>
      }
    />
  );
}

/** Switching a setting also switches those that it depends on, so every state is valid. */
export function CycleSettingsSheet({
  settings,
  onChange,
  ...sheetProps
}: CycleSettingsSheetProps): ReactElement {
  const { nominationLimit } = settings;
  const isPooled = settings.peerReviews === 'pooled';

  return (
    <BottomSheet {...sheetProps} title="Reviews and results" fullHeight scrollable={false}>
      <SheetCanvas>
        <SectionHeader
          compact
          title="Who writes"
          subtitle="Everyone gets a self-review and a manager review."
        />
        <ListGroup>
          <SwitchRow
            title="Upward reviews"
            subtitle="Direct reports review their manager, always anonymously."
            value={settings.hasUpwardReviews}
            onValueChange={(hasUpwardReviews) => onChange({ hasUpwardReviews })}
          />
          <SwitchRow
            title="Peer nominations"
            subtitle="People suggest their peers, and their manager approves."
            value={nominationLimit !== null}
            onValueChange={(isOn) => onChange({ nominationLimit: isOn ? DEFAULT_NOMINATION_LIMIT : null })}
          />
          {nominationLimit !== null && (
            <NominationLimitRow
              limit={nominationLimit}
              onChange={(limit) => onChange({ nominationLimit: limit })}
            />
          )}
          <SwitchRow
            title="Anonymous peer reviews"
            subtitle={`Shown together, where at least ${MIN_POOL_SIZE} peers submit.`}
            value={isPooled}
            onValueChange={(isOn) => onChange({ peerReviews: isOn ? 'pooled' : 'named' })}
          />
        </ListGroup>
        {isPooled && nominationLimit !== null && nominationLimit < MIN_POOL_SIZE && (
          <Notice
            tone="warning"
            message={`With fewer than ${MIN_POOL_SIZE} peers, anonymous reviews are never shown.`}
          />
        )}

        <SectionHeader compact title="Results" />
        <ListGroup>
          <SwitchRow
            title="Overall rating"
            subtitle="The manager gives one rating from 1 to 5."
            value={settings.hasOverallRating}
            onValueChange={(isOn) =>
              onChange({ hasOverallRating: isOn, hasCalibration: isOn && settings.hasCalibration })
            }
          />
          <SwitchRow
            title="Calibration"
            subtitle="Admins compare overall ratings before managers share them."
            value={settings.hasCalibration}
            onValueChange={(isOn) =>
              onChange(
                isOn
                  ? { hasCalibration: true, hasOverallRating: true, release: 'by_manager' }
                  : { hasCalibration: false },
              )
            }
          />
          <SwitchRow
            title="Managers share results"
            subtitle="With a summary, after the close. Otherwise the close releases them."
            value={settings.release === 'by_manager'}
            onValueChange={(isOn) =>
              onChange(isOn ? { release: 'by_manager' } : { release: 'at_close', hasCalibration: false })
            }
          />
          <SwitchRow
            title="Acknowledgement"
            subtitle="People confirm that they’ve received their results."
            value={settings.hasAcknowledgement}
            onValueChange={(hasAcknowledgement) => onChange({ hasAcknowledgement })}
          />
        </ListGroup>
        <Notice inline icon="lock-clock" message="These can’t be changed after the launch." />
        <Button label="Done" onPress={sheetProps.onClose} />
      </SheetCanvas>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
});
