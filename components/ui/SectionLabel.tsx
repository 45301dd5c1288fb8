import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';

/** The small capital heading above a group of cards. */
export function SectionLabel({ children }: { children: string }) {
  const { tw } = useTheme();
  return (
    <AppText variant="overline" role="heading" style={tw`mt-2`}>
      {children}
    </AppText>
  );
}
