import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useUniversity } from '../../queries/university';
import { IconTile, InlineMessage, ListRow, RowCard, Text } from '../../ui';

function UniversityRow({ university }) {
  return (
    <ListRow
      leading={<IconTile icon={Landmark} />}
      title={university.name}
      subtitle={`Formerly ${university.formerName}`}
    >
      <Text variant="small" color="body">
        {`Pastwise works in partnership with the university's ${university.partnerCentreName}. It is independent, and is not the university's official publisher.`}
      </Text>
    </ListRow>
  );
}

function SupportRow({ supportEmail }) {
  const mailLaunch = useMutation({ mutationFn: () => openURL(`mailto:${supportEmail}`) });
  return (
    <ListRow
      leading={<IconTile icon={Mail} />}
      title="Contact support"
      subtitle={supportEmail}
      onPress={mailLaunch.mutate}
    >
      {mailLaunch.isError && (
        <InlineMessage text="No email app opened. Write to the address above." />
      )}
    </ListRow>
  );
}

export function AboutSection() {
  const university = useUniversity().data;
  return (
    <RowCard title="About">
      {university && <UniversityRow university={university} />}
      <ListRow
        leading={<IconTile icon={FileText} />}
        title="Terms of use"
        onPress={() => router.navigate('/legal/terms')}
      />
      <ListRow
        leading={<IconTile icon={ShieldCheck} />}
        title="Privacy notice"
        onPress={() => router.navigate('/legal/privacy')}
      />
      {university && <SupportRow supportEmail={university.supportEmail} />}
    </RowCard>
  );
}
