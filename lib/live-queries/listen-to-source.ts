import {
  endAt,
  limit,
  onSnapshot,
  query,
  startAfter,
  type DocumentReference,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { CrashReporter } from '@/lib/crash-reports/crash-reporter';
import { parseOrReport } from '@/lib/firestore/parse-or-report';

import type { Identified, LiveQuery } from './live-query';

interface SourceCallbacks<Item> {
  onResult(items: Item[], hasMore: boolean): void;
  /** The SDK has no server result. `isEmpty` means that it has timed out waiting for one. */
  onUnsynced(isEmpty: boolean): void;
  onError(error: FirestoreError): void;
}

export interface SourceListener {
  loadMore(): void;
  stop(): void;
}

interface Page<Item> {
  size?: number;
  startCursor?: QueryDocumentSnapshot;
  lastDocument?: QueryDocumentSnapshot;
  /** Undefined until the server has answered. */
  items?: Item[];
  /** Includes the documents that `items` omits as unreadable. */
  documentCount?: number;
  unsubscribe?: () => void;
}

// Without metadata changes, the server's confirmation of an unchanged fromCache result raises no event.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function listenToDocument<Item extends Identified>(
  reference: DocumentReference,
  { schema }: LiveQuery<Item>,
  { onResult, onUnsynced, onError }: SourceCallbacks<Item>,
  crashReporter: CrashReporter,
): SourceListener {
  const stop = onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) return onUnsynced(!snapshot.exists());
      if (!snapshot.exists()) return onResult([], false);

      const item = parseOrReport(snapshot, schema, crashReporter);
      // An unreadable document still exists, so the last readable copy stays.
      if (item) onResult([item], false);
      else onUnsynced(true);
    },
    onError,
  );
  return { loadMore: () => undefined, stop };
}

function listenToQuery<Item extends Identified>(
  source: Query,
  { schema, pageSize, laterPageSize = pageSize }: LiveQuery<Item>,
  { onResult, onUnsynced, onError }: SourceCallbacks<Item>,
  crashReporter: CrashReporter,
): SourceListener {
  const pages: Page<Item>[] = [];

  function hasMore(): boolean {
    const { size, documentCount } = pages.at(-1) ?? {};
    return size !== undefined && (documentCount === undefined || documentCount >= size);
  }

  function listenToPage(page: Page<Item>, endCursor?: QueryDocumentSnapshot): void {
    const start = page.startCursor ? [startAfter(page.startCursor)] : [];
    const end = endCursor ? [endAt(endCursor)] : page.size ? [limit(page.size)] : [];
    const itemsById = new Map<string, Item | undefined>();

    page.unsubscribe?.();
    page.unsubscribe = onSnapshot(
      query(source, ...start, ...end),
      LISTEN_OPTIONS,
      (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type === 'removed') itemsById.delete(doc.id);
          else itemsById.set(doc.id, parseOrReport(doc, schema, crashReporter));
        }
        // A fromCache snapshot holds only what other listeners have loaded, so it replaces nothing.
        if (snapshot.metadata.fromCache) return onUnsynced(snapshot.empty);

        const documents = snapshot.docs;
        page.items = documents.flatMap((document) => itemsById.get(document.id) ?? []);
        page.documentCount = documents.length;
        page.lastDocument = documents.at(-1);
        onResult(
          pages.flatMap(({ items }) => items ?? []),
          hasMore(),
        );
      },
      onError,
    );
  }

  function addPage(startCursor?: QueryDocumentSnapshot): void {
    const page = { startCursor, size: startCursor ? laterPageSize : pageSize };
    pages.push(page);
    listenToPage(page);
  }

  addPage();
  return {
    loadMore() {
      const lastPage = pages.at(-1);
      if (!lastPage?.lastDocument || !hasMore()) return;
      // A cursor replaces the page's limit, so that a new item cannot push another into a gap between pages.
      listenToPage(lastPage, lastPage.lastDocument);
      addPage(lastPage.lastDocument);
    },
    stop() {
      for (const page of pages) page.unsubscribe?.();
    },
  };
}

export function listenToSource<Item extends Identified>(
  liveQuery: LiveQuery<Item>,
  callbacks: SourceCallbacks<Item>,
  crashReporter: CrashReporter,
): SourceListener {
  const { source } = liveQuery;
  return source.type === 'document'
    ? listenToDocument(source, liveQuery, callbacks, crashReporter)
    : listenToQuery(source, liveQuery, callbacks, crashReporter);
}
