import createJournal from './001_create_journal';
import createSync from './002_create_sync';
import orderSearchTexts from './003_order_search_texts';

/**
 * Each migration is a list of statements. A database's `user_version` is the
 * number of migrations applied to it. A released migration is never edited.
 */
export const MIGRATIONS = [createJournal, createSync, orderSearchTexts];
