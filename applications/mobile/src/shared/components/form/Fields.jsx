import { mdiChevronDown, mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useCommonT } from '@shared/translations';
import { useState } from 'react';
import { IconButton } from '../Button';
import { Chip } from '../Chip';
import { Pressable, View } from '../elements';
import { Icon } from '../Icon';
import { Input } from '../Input';
import { PickerSheet } from '../PickerSheet';
import { Text } from '../Text';

const BOX = 'min-h-12 flex-row items-center rounded-xl border bg-card ps-3';

export function Labelled({ label, hint, error, children }) {
  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error || hint) && (
        <Text role={error ? 'alert' : undefined} variant="caption" tone={error ? 'danger' : 'muted'}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

function TextBox({ label, hint, error, secureTextEntry = false, ...props }) {
  const t = useCommonT();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const border = error ? 'border-danger' : focused ? 'border-primary' : 'border-outline';
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View className={`${BOX} ${border} ${secureTextEntry ? '' : 'pe-3'}`}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? mdiEyeOffOutline : mdiEyeOutline}
            tone="muted"
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Labelled>
  );
}

export function Choice({ options, value, onChange, ...labels }) {
  return (
    <Labelled {...labels}>
      <View role="radiogroup" aria-label={labels.label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

/** The box that shows what is `chosen`, and opens a sheet to choose from. */
export function PickerBox({ chosen, placeholder, onPress, ...labels }) {
  const t = useCommonT();
  const shown = chosen ?? placeholder ?? t('choose');
  return (
    <Labelled {...labels}>
      <Pressable
        role="button"
        aria-label={`${labels.label}: ${shown}`}
        onPress={onPress}
        className={`${BOX} pe-3 active:opacity-70 ${labels.error ? 'border-danger' : 'border-outline'}`}
      >
        <Text tone={chosen ? 'heading' : 'muted'} className="flex-1 py-2">
          {shown}
        </Text>
        <Icon path={mdiChevronDown} tone="muted" />
      </Pressable>
    </Labelled>
  );
}

export function Picker({ options, value, onChange, ...box }) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerBox chosen={chosen?.label} onPress={() => setOpen(true)} {...box} />
      <PickerSheet
        visible={open}
        title={box.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** Binds a control to a form's field. `invalid` replaces the schema's wording of what is wrong. */
const bound = (Control, changeProp) =>
  function BoundField({ form, name, invalid, ...props }) {
    return (
      <form.Field name={name}>
        {({ state, handleChange }) => {
          const [error] = state.meta.errors;
          return (
            <Control
              value={state.value}
              error={error && (invalid ?? error)}
              {...{ [changeProp]: handleChange }}
              {...props}
            />
          );
        }}
      </form.Field>
    );
  };

export const TextField = bound(TextBox, 'onChangeText');
export const ChoiceField = bound(Choice, 'onChange');
export const PickerField = bound(Picker, 'onChange');
