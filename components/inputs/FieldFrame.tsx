import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useInvalidFieldRef } from '@/components/forms/FormScrollView';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
  errorMessage?: string;
}

/** A label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  errorMessage,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  const { tw } = useTheme();
  const ref = useInvalidFieldRef(!!errorMessage);
  return (
    <View ref={ref} style={tw`gap-2`}>
      <View style={tw`flex-row items-baseline gap-2`}>
        <AppText variant="label" style={tw`shrink`}>
          {label}
        </AppText>
        {isOptional && <AppText variant="metadata">Optional</AppText>}
      </View>
      {children}
      {errorMessage ? (
        <AppText variant="metadata" color="error" role="alert" aria-live="polite">
          {errorMessage}
        </AppText>
      ) : (
        !!hint && <AppText variant="metadata">{hint}</AppText>
      )}
    </View>
  );
}
