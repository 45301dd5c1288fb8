import { useKeepAwake } from 'expo-keep-awake';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';

/** A code's 14 alphanumeric characters fit QR version 1, which is 21 modules wide. */
const MODULE_COUNT = 21;
const MARGIN_MODULE_COUNT = 4;
/** The page gutter, card padding and borders on both sides. */
const HORIZONTAL_INSET = 84;

/** "7K2M9-XQ4TD" for "CV1-7K2M9XQ4TD" */
export function formatScanCode(code: string): string {
  return code.replace(/^CV1-(.{5})/, '$1-');
}

interface ScanCodeImageProps {
  code: string;
  label: string;
  maxSize?: number;
}

/** A QR code, black on white in both themes, above its typed form. Keeps the screen on. */
export function ScanCodeImage({ code, label, maxSize = 236 }: ScanCodeImageProps) {
  const { tw, colors } = useTheme();
  const size = Math.min(maxSize, useWindowDimensions().width - HORIZONTAL_INSET);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={tw`items-center gap-1`}>
      <View
        accessible
        role="img"
        aria-label={`${label} as a QR code`}
        style={tw`mb-3 overflow-hidden rounded-3xl border border-outlineVariant`}
      >
        <QRCode
          value={code}
          size={size}
          quietZone={(size * MARGIN_MODULE_COUNT) / MODULE_COUNT}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <AppText variant="overline">{label}</AppText>
      <AppText variant="heading" selectable style={tw`text-center tracking-[3px]`}>
        {formatScanCode(code)}
      </AppText>
    </View>
  );
}
