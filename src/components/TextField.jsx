import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { COLORS } from '../constants/theme';
import { Field } from './Field';

/** `accessory` is a control beside the input. Other props go to the TextInput. */
export const TextField = ({ label, error, accessory, ...props }) => {
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? COLORS.primary : COLORS.border;
  return (
    <Field label={label} error={error}>
      <View className="flex-row items-center gap-3">
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          returnKeyType="done"
          maxFontSizeMultiplier={2}
          placeholderTextColor={COLORS.muted}
          selectionColor={COLORS.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-11 min-w-0 flex-1 border-b-2 px-0 py-1 font-sans-medium text-[1.125rem] text-text web:outline-none"
          style={{ borderColor: error ? COLORS.danger : validColor }}
          {...props}
        />
        {accessory}
      </View>
    </Field>
  );
};
