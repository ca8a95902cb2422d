import { AppText } from './AppText';

export function SectionTitle({ title, color = 'actionText', style }) {
  return (
    <AppText variant="overline" role="heading" color={color} style={style}>
      {title}
    </AppText>
  );
}
