export { InteractionsScreen } from './InteractionsScreen';
