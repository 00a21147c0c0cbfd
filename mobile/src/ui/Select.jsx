import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Chip } from './Chip';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { layoutStyles } from './Layout';
import { OptionsPanel } from './OptionsPanel';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Opens an `OptionsPanel` under the control that `renderControl` returns. */
function Dropdown({ renderControl, valueLabel, onOpenChange, ...panelProps }) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value = null } = panelProps;
  const selectedLabel =
    value === null ? null : (valueLabel ?? options.find((option) => option.value === value)?.label);

  function updateIsOpen(nextIsOpen) {
    setIsOpen(nextIsOpen);
    onOpenChange?.(nextIsOpen);
  }

  const controlProps = {
    'aria-label': selectedLabel ? `${label}: ${selectedLabel}` : label,
    'aria-expanded': isOpen,
    onPress: () => {
      Keyboard.dismiss();
      updateIsOpen(true);
    },
  };
  return (
    <View ref={anchorRef} collapsable={false}>
      {renderControl(controlProps, selectedLabel)}
      {isOpen && (
        <OptionsPanel {...panelProps} anchorRef={anchorRef} onClose={() => updateIsOpen(false)} />
      )}
    </View>
  );
}

/** A form field. An option whose value is null clears it. See `OptionsPanel` for other props. */
export function Select({ placeholder = 'Choose', hint, error, ...dropdownProps }) {
  const styles = useFieldStyles();
  return (
    <Field label={dropdownProps.label} hint={hint} error={error}>
      <Dropdown
        {...dropdownProps}
        renderControl={(controlProps, selectedLabel) => (
          <Touchable
            {...controlProps}
            style={[
              styles.box,
              controlProps['aria-expanded'] && styles.focusedBox,
              Boolean(error) && styles.invalidBox,
            ]}
          >
            <Text
              variant="field"
              color={selectedLabel ? 'heading' : 'muted'}
              numberOfLines={1}
              style={layoutStyles.fill}
            >
              {selectedLabel ?? placeholder}
            </Text>
            <Icon icon={ChevronDown} size={18} />
          </Touchable>
        )}
      />
    </Field>
  );
}

/** A filter chip that shows its label until an option is selected. */
export function SelectChip(dropdownProps) {
  return (
    <Dropdown
      {...dropdownProps}
      renderControl={(controlProps, selectedLabel) => (
        <Chip
          {...controlProps}
          label={selectedLabel ?? dropdownProps.placeholder ?? dropdownProps.label}
          isActive={Boolean(selectedLabel)}
          trailingIcon={ChevronDown}
        />
      )}
    />
  );
}
