import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Button, EmptyState, goBack, ScrollArea } from '../../ui';

const STUDENT_NEXT_STEP = {
  message: 'Thank you. Once a moderator approves it, every student can read it, credited to you.',
  label: 'See my uploads',
  href: '/uploads',
};
const MODERATOR_NEXT_STEP = {
  message: "The key goes on sale once it's approved in the moderation queue.",
  label: 'Open the queue',
  href: '/moderation',
};

export function UploadSuccess({ kind }) {
  const { message, label, href } = kind === 'key' ? MODERATOR_NEXT_STEP : STUDENT_NEXT_STEP;
  return (
    <ScrollArea>
      <EmptyState icon={CircleCheck} tone="success" title="Sent for review" message={message}>
        <Button label={label} onPress={() => router.dismissTo(href)} />
        {kind === 'material' && (
          <Button
            label="Upload another"
            variant="outlined"
            onPress={() => router.replace('/uploads/new')}
          />
        )}
        <Button label="Done" variant="text" onPress={goBack} />
      </EmptyState>
    </ScrollArea>
  );
}
