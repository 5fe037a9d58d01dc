export { default as LastRecallCheck } from './components/LastCheck';
export { default as RecallBanners } from './components/RecallBanners';
