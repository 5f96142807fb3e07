import { useColors } from '@shared/theme';
import { ActivityIndicator } from 'react-native-paper';
import { Pressable } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { ground: 'bg-primary', tone: 'on-primary' },
  secondary: { ground: 'bg-tint', tone: 'primary' },
  danger: { ground: 'bg-danger-tint', tone: 'danger' },
  text: { ground: '', tone: 'primary' },
};

export function Button({
  title,
  icon,
  variant = 'primary',
  loading = false,
  disabled = false,
  className = '',
  ...props
}) {
  const colors = useColors();
  const { ground, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={disabled || loading}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70 ${ground} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
      ) : (
        icon && <Icon path={icon} size={19} tone={tone} />
      )}
      <Text bold tone={tone} align="center" className="shrink">
        {title}
      </Text>
    </Pressable>
  );
}

export function IconButton({ icon, label, tone = 'primary', mirror, disabled = false, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-40' : ''}`}
      {...props}
    >
      <Icon path={icon} size={23} tone={tone} mirror={mirror} />
    </Pressable>
  );
}
