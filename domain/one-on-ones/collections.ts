import { defineCollection } from '@/domain/collections/collection-definition';

import { noteSchema } from './note';
import { oneOnOneSchema } from './pair';
import { privateNoteSchema } from './private-note';

export const ONE_ON_ONE_COLLECTIONS = [
  defineCollection({
    name: 'oneOnOnes',
    schema: oneOnOneSchema,
    memberIdFields: { managerId: 'single', reportId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: { sections: { oneOnOnes: ['managerId', 'reportId'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'notes',
    schema: noteSchema,
    memberIdFields: { managerId: 'single', reportId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: { sections: { sharedNotes: ['managerId', 'reportId'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'privateNotes',
    schema: privateNoteSchema,
    memberIdFields: { authorId: 'single' },
    onMemberDeletion: { deleteBy: ['authorId'] },
    memberExport: { sections: { privateNotes: ['authorId'] } },
    onOrganisationDeletion: 'delete',
  }),
];
