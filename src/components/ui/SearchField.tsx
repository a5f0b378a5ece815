import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing, TOUCH_TARGET } from '../../theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<AppTextInputProps, 'style'> {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessibility label. */
  placeholder: string;
  /** Shown after the text, such as a match count. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ accessory, style, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} size={18} color="foregroundTertiary" />
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {accessory}
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.cardBackground,
  },
  input: { flex: 1, minWidth: 0, height: TOUCH_TARGET, paddingHorizontal: spacing.sm },
}));
