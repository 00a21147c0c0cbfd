import Download from 'lucide-react-native/icons/download';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import KeyRound from 'lucide-react-native/icons/key-round';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { Column, Icon, layoutStyles, Row, Text } from '../../ui';

const BENEFITS = [
  { icon: KeyRound, text: 'Every official answer key' },
  { icon: Download, text: 'Download keys to read offline' },
  { icon: InfinityIcon, text: 'No daily limits' },
  { icon: SunMoon, text: 'Sepia and dark reading themes' },
];

export function PlusBenefits() {
  return (
    <Column gap="md">
      {BENEFITS.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <Icon icon={icon} size={22} color="primary" />
          <Text style={layoutStyles.fill}>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
