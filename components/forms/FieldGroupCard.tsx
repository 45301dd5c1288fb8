import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/context/ThemeContext';

interface FieldGroupCardProps {
  title: string;
  /** The buttons that move or remove the item. */
  actions: ReactNode;
}

/** The fields of one item of a form's list, under a heading. */
export function FieldGroupCard({
  title,
  actions,
  children,
}: PropsWithChildren<FieldGroupCardProps>) {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-4 pt-1`}>
      <View style={tw`-mb-3 -mr-2.5 flex-row items-center`}>
        <AppText variant="overline" color="primary" role="heading" style={tw`flex-1`}>
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </Card>
  );
}
