import { Fragment, type ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';

import { DownloadDataRow } from './download-data-row';
import { PRIVACY_SECTIONS } from './privacy-topics';
import { RequestDeletionRow } from './request-deletion-row';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy and your data">
      <ListGroup>
        <DownloadDataRow />
        <RequestDeletionRow />
      </ListGroup>
      {PRIVACY_SECTIONS.map(({ title, tone, topics }) => (
        <Fragment key={title}>
          <SectionHeader title={title} compact />
          <ListGroup>
            {topics.map((topic) => (
              <ListRow
                key={topic.title}
                icon={topic.icon}
                iconTone={tone}
                title={topic.title}
                subtitle={topic.description}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <Notice
        inline
        icon="lock"
        message="Everything is encrypted on its way to and from your phone, and no other organisation can read it."
      />
    </Screen>
  );
}
