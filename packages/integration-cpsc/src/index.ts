export {
  CPSC_FEED_URL,
  fetchRecallWindows,
  FIRST_RECALL_DATE,
  type RecallQuery,
  type RecallWindow,
} from './feed-client';
export { createRecallMatcher, type RecallMatcher } from './matcher';
export {
  readRecallFeed,
  type RecallBatch,
  RecallFeedError,
  type RecallNotice,
} from './notice';
export { isMadeAfter } from './years';
