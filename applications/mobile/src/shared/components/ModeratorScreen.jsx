import { RoleRequired } from './RoleRequired';
import { Screen } from './Screen';

export const ModeratorScreen = ({ children, ...props }) => (
  <Screen {...props}>
    <RoleRequired role="moderator">{children}</RoleRequired>
  </Screen>
);
