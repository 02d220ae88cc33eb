import type { Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import { useTranslation } from '../i18n/LanguageProvider';
import { INPUT_APPEARANCE, inputStyles } from './form/inputStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, value, onChange, autoFocus, ref }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextInput
        {...INPUT_APPEARANCE}
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={120}
        style={[inputStyles.box, inputStyles.text, styles.input]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" size={22} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
