export { DiaryReview } from './DiaryReview';
