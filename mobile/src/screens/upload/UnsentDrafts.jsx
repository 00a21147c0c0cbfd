import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';

import { useAppStore } from '../../context';
import { joinDetails } from '../../lib/format';
import { describeAttachments } from '../../lib/uploads';
import { IconTile, ListRow, RowCard } from '../../ui';

const TITLES_BY_KIND = { material: 'New upload', solution: 'Your solution', key: 'Official key' };

function DraftRow({ draft: { target, attachments } }) {
  const savedValues = useAppStore('drafts', (state) => state.draftsByName[target.href]);
  const { courseCode, sessionYear } = savedValues ?? target.params;
  return (
    <ListRow
      leading={<IconTile icon={FilePen} tone="warning" />}
      title={joinDetails(courseCode ?? TITLES_BY_KIND[target.kind], sessionYear)}
      subtitle={describeAttachments(attachments)}
      onPress={() => router.navigate(target.href)}
    />
  );
}

export function UnsentDrafts({ drafts }) {
  return (
    <RowCard title="Not sent yet">
      {drafts.map((draft) => (
        <DraftRow key={draft.target.href} draft={draft} />
      ))}
    </RowCard>
  );
}
