export { Notices } from './Notices';
export { NoticesButton } from './NoticesButton';
export { UnreadBadge } from './UnreadBadge';
