import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { InlineMessage } from './Message';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme';
import { radii, sizes, spacing, typography } from './tokens';

/** A visible label above a control, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="smallStrong">{label}</Text>
      {children}
      <InlineMessage text={error} />
      {!error && Boolean(hint) && <Text variant="small">{hint}</Text>}
    </View>
  );
}

/** A bordered input whose `label` is read only by screen readers. */
export function TextBox({
  label,
  hasError = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  inputStyle,
  ...inputProps
}) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
      />
      {trailing}
    </View>
  );
}

export function TextField({ label, hint, error, style, ...inputProps }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextBox label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}

export function SearchField({ value, onChangeText, ...inputProps }) {
  const styles = useFieldStyles();
  return (
    <TextBox
      role="searchbox"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon icon={Search} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="muted"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...inputProps}
    />
  );
}

export const useFieldStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    ...typography.field,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  clearButton: { marginRight: -spacing.md },
}));
