import { Keyboard, View } from 'react-native';
import { FIELD_LIMITS } from '@/api/generated/limits';
import { AppButton } from '@/components/buttons/AppButton';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { TextBox } from '@/components/inputs/TextBox';
import { useTheme } from '@/context/ThemeContext';

export interface ManualCodeFormProps {
  code: string;
  onChange(code: string): void;
  onSubmit(): void;
  isPending: boolean;
}

export function ManualCodeForm({ code, onChange, onSubmit, isPending }: ManualCodeFormProps) {
  const { tw } = useTheme();
  const isEmpty = code.trim() === '';

  function submitCode() {
    if (isEmpty || isPending) return;
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <View style={tw`gap-3`}>
      <FieldFrame label="Code" hint="The ten characters printed under the QR code.">
        <TextBox
          label="Code"
          placeholder="XXXXX-XXXXX"
          value={code}
          onChangeText={onChange}
          onSubmitEditing={submitCode}
          maxLength={FIELD_LIMITS.ScanInput.code}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
        />
      </FieldFrame>
      <AppButton
        size="large"
        label="Submit code"
        isPending={isPending}
        isDisabled={isEmpty}
        onPress={submitCode}
      />
    </View>
  );
}
