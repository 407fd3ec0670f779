export { RankBadge } from './RankBadge';
