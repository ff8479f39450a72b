import { unique } from '@nameplate/common/lists';
import { countOf } from '@nameplate/common/text';
import { useCache } from '../store/cache';
import { nounOf, pluralOf } from './documentNames';
import { useFormat } from './useFormat';

/** "2 sales", or "2 documents" if they are of different types. */
export function countEntries(entries) {
  const nouns = unique(entries.map(entry => nounOf(entry.draft)));
  const noun = nouns.length === 1 ? nouns[0] : 'document';
  return countOf(entries.length, noun, pluralOf(noun));
}

/** When the phone's copy was last brought up to date, such as "today, 14:05", or null. */
export function useCopyAge() {
  const format = useFormat();
  return useCache(({ syncedAt }) => {
    if (!syncedAt) return null;
    const isToday = format.date(syncedAt) === format.date(format.today());
    return format.date(syncedAt, isToday ? '[today], HH:mm' : 'D MMM, HH:mm');
  });
}
