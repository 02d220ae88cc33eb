import { type Ref, useContext, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useTranslation } from '../../i18n/LanguageProvider';
import { IconButton } from '../IconButton';
import { FieldFrame } from './FieldFrame';
import { FormContext } from './formContext';
import { INPUT_APPEARANCE, inputStyles } from './inputStyles';

interface LabelledInputProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function LabelledInput({ label, hint, error, secureTextEntry, ...inputProps }: LabelledInputProps) {
  const { t } = useTranslation();
  const form = useContext(FormContext);
  const [isRevealed, setIsRevealed] = useState(false);
  // On a phone the return key closes the keyboard, except on a field that labels it "go".
  const submitsOnReturn = !inputProps.multiline && (Platform.OS === 'web' || inputProps.returnKeyType === 'go');

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.container}>
        <TextInput
          {...INPUT_APPEARANCE}
          aria-label={label}
          aria-invalid={error !== undefined}
          secureTextEntry={secureTextEntry && !isRevealed}
          onSubmitEditing={submitsOnReturn ? form?.submit : undefined}
          style={[
            inputStyles.box,
            inputStyles.text,
            inputProps.multiline && styles.multiline,
            secureTextEntry && styles.secure,
            error !== undefined && inputStyles.invalid,
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'common.hideText' : 'common.showText')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  multiline: { minHeight: 2 * sizes.field, textAlignVertical: 'top' },
  secure: { paddingRight: sizes.field },
  revealButton: { position: 'absolute', right: 2 },
});
