export { InteractionsScreen as default } from '@features/interactions';
