import { Text, type TextProps } from 'react-native';
import { typeScale, useLook, type Ink, type TypeVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  ink?: Ink;
  centered?: boolean;
}

export function AppText({ variant = 'body', ink = 'text', centered, style, ...text }: Props) {
  const { colors } = useLook();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[
        typeScale[variant],
        { color: colors[ink] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText variant="section" ink="secondary" role="heading">
      {children}
    </AppText>
  );
}
