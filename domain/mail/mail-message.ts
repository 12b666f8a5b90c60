import * as z from 'zod/mini';

const linkSchema = z.object({ label: z.string(), url: z.string() });

/** Every field is plain text; the layout escapes it. */
export const mailMessageSchema = z.object({
  subject: z.string(),
  heading: z.string(),
  paragraphs: z.array(z.string()),
  /** Rows that each link somewhere. */
  items: z.optional(z.array(z.extend(linkSchema, { detail: z.string() }))),
  action: z.optional(linkSchema),
  /** A value for the reader to type, shown in large characters under its caption. */
  code: z.optional(z.object({ caption: z.string(), value: z.string() })),
  /** Secondary links, shown in a row under their caption. */
  linkGroup: z.optional(z.object({ caption: z.string(), links: z.array(linkSchema) })),
  /** Why the reader received the message. */
  footnote: z.string(),
  footerLink: z.optional(linkSchema),
  /** An iCalendar object, sent as a text/calendar part and as an attachment (RFC 6047). */
  calendar: z.optional(z.object({ method: z.enum(['REQUEST', 'CANCEL']), content: z.string() })),
  headers: z.optional(z.record(z.string(), z.string())),
});

export type MailLink = z.infer<typeof linkSchema>;
export type MailMessage = z.infer<typeof mailMessageSchema>;
