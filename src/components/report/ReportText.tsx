import { Text, type TextProps } from '../ui/Text';

/** The card must look the same to its recipient whatever the sender's font scale is. */
export function ReportText(props: TextProps) {
  return <Text variant="small" {...props} allowFontScaling={false} />;
}
