import type * as z from 'zod/mini';

/** `single` holds one member id or null, and `list` an array. The field `id` is the document's id. */
type MemberIdFields = Record<string, 'single' | 'list'>;

/** What a member's deletion does with the documents that name them. */
type MemberDeletionPolicy =
  | 'keep'
  /** Deletes each document in which one of these fields holds the member's id. */
  | { deleteBy: readonly string[] }
  /** Deletes each document whose `addressHash` is that of the member's address. */
  | 'deleteByAddressHash'
  /** Needs a handler in functions/src/privacy/erase-member-documents.ts. */
  | 'custom';

/** What "Download my data" includes. It must hold nothing that the rules hide from the member. */
type MemberExportPolicy =
  | 'omit'
  /** Each section of the file lists the documents in which one of its fields holds the member's id. */
  | { sections: Record<string, readonly string[]> }
  /** Needs a handler in functions/src/privacy/collect-member-records.ts. */
  | 'custom';

/** `delete` selects by `orgId`. `custom` needs a handler in functions/src/privacy/erase-organisation.ts. */
type OrganisationDeletionPolicy = 'delete' | 'keep' | 'custom';

export interface CollectionDefinition {
  name: string;
  /** A document as `parseDocument` returns it. */
  schema: z.ZodMiniType;
  memberIdFields: MemberIdFields;
  onMemberDeletion: MemberDeletionPolicy;
  memberExport: MemberExportPolicy;
  onOrganisationDeletion: OrganisationDeletionPolicy;
}

/** Keeps the literal types of `name` and the policies, from which the required handlers are derived. */
export function defineCollection<const Definition extends CollectionDefinition>(
  definition: Definition,
): Definition {
  return definition;
}
