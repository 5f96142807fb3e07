export { FlaggedPostsScreen as default } from '@features/community';
