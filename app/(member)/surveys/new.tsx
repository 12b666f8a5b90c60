import type { ReactElement } from 'react';

import { RoleGuard } from '@/components/shell/role-guard';
import { NewSurveyScreen } from '@/components/surveys/new-survey-screen';

export default function NewSurveyRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <NewSurveyScreen />
    </RoleGuard>
  );
}
