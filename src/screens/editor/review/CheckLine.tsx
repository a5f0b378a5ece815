import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { AppText, Fill, Icon, Row } from '../../../components/ui';
import type { ColorName } from '../../../theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  text: string;
}

/** The result of one check before a save. */
export function CheckLine({ icon, color, text }: Props): ReactNode {
  return (
    <Row>
      <Icon icon={icon} color={color} size={16} />
      <Fill>
        <AppText variant="detail" color="foregroundSecondary">
          {text}
        </AppText>
      </Fill>
    </Row>
  );
}
