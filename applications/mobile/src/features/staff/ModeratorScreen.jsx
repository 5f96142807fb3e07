import { RoleRequired, Screen } from '@shared/components';

export const ModeratorScreen = ({ children, ...props }) => (
  <Screen {...props}>
    <RoleRequired role="moderator">{children}</RoleRequired>
  </Screen>
);
