export { FileHistoryCard } from './FileHistoryCard';
export { MyFile } from './MyFile';
