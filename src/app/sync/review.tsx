export { ReviewScreen as default } from '../../features/sync/review-screen';
