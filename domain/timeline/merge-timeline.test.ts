import fc from 'fast-check';

import { addCalendarDays } from '@/domain/dates/calendar-date';
import { buildFeedbackEntry } from '@/tests/support/timeline-samples';

import { insertMonthHeadings, mergeTimeline } from './merge-timeline';

function createSource(dates: string[], hasMore = false) {
  return { entries: dates.map((date) => buildFeedbackEntry(date)), hasMore };
}

const getDates = ({ entries }: { entries: { date: string }[] }) => entries.map(({ date }) => date);

it('interleaves complete sources, newest first', () => {
  const timeline = mergeTimeline([createSource(['2026-09-01', '2026-03-01']), createSource(['2026-06-01'])]);

  expect(getDates(timeline)).toEqual(['2026-09-01', '2026-06-01', '2026-03-01']);
});

it('lists an entry once when two sources hold it', () => {
  expect(mergeTimeline([createSource(['2026-06-01']), createSource(['2026-06-01'])]).entries).toHaveLength(1);
});

it('withholds entries older than the unread part of another source', () => {
  const timeline = mergeTimeline([createSource(['2026-09-01'], true), createSource(['2026-06-01'])]);

  expect(getDates(timeline)).toEqual(['2026-09-01']);
});

it('continues with the source that has been read least far back', () => {
  const sources = [createSource(['2026-06-01'], true), createSource(['2026-09-01'], true)];

  expect(mergeTimeline(sources).nextSource).toBe(sources[1]);
});

it('includes sinceDate and nothing before it', () => {
  const timeline = mergeTimeline([createSource(['2026-06-01', '2026-05-31'])], '2026-06-01');

  expect(getDates(timeline)).toEqual(['2026-06-01']);
});

it('needs no further page of a source that has passed sinceDate', () => {
  expect(mergeTimeline([createSource(['2026-05-31'], true)], '2026-06-01').nextSource).toBeUndefined();
});

it('is a prefix of the whole history, however far each source has been read', () => {
  const sourceArbitrary = fc.record({
    dayOffsets: fc.uniqueArray(fc.nat(400)),
    loadedCount: fc.integer({ min: 1, max: 10 }),
  });

  fc.assert(
    fc.property(fc.array(sourceArbitrary, { maxLength: 5 }), (samples) => {
      const histories = samples.map(({ dayOffsets, loadedCount }) => ({
        dates: dayOffsets
          .map((dayOffset) => addCalendarDays('2026-01-01', dayOffset))
          .sort()
          .reverse(),
        loadedCount,
      }));
      const allDates = getDates(mergeTimeline(histories.map(({ dates }) => createSource(dates))));
      const loadedSources = histories.map(({ dates, loadedCount }) =>
        createSource(dates.slice(0, loadedCount), dates.length >= loadedCount),
      );

      const listedDates = getDates(mergeTimeline(loadedSources));

      expect(listedDates).toEqual(allDates.slice(0, listedDates.length));
    }),
  );
});

it('heads each month once, and tells the years apart', () => {
  const items = insertMonthHeadings(createSource(['2027-01-09', '2027-01-02', '2026-01-20']).entries);

  expect(items.map((item) => (item.kind === 'month' ? item.title : item.date))).toEqual([
    'January 2027',
    '2027-01-09',
    '2027-01-02',
    'January 2026',
    '2026-01-20',
  ]);
});
