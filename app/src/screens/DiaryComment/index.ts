export { DiaryCommentCard } from './DiaryCommentCard';
