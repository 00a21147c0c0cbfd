import CircleCheck from 'lucide-react-native/icons/circle-check';

import { ReasonSheet } from './ReasonSheet';
import { REPORT_TARGETS } from '../../lib/reports';
import { useCreateReport } from '../../queries/reports';
import { Button, EmptyState } from '../../ui';

/** `targetType` is a key of `REPORT_TARGETS`. The caller makes sure that the user is signed in. */
export function ReportSheet({ targetType, targetId, onClose }) {
  const { noun, reasons } = REPORT_TARGETS[targetType];
  const reportCreation = useCreateReport();
  return (
    <ReasonSheet
      title={`Report this ${noun}`}
      message="Only moderators see who sent a report."
      reasons={reasons}
      submitLabel="Send report"
      submitVariant="primary"
      draftName={`report:${targetId}`}
      mutation={reportCreation}
      variables={{ targetType, targetId }}
      successContent={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="Report sent"
          message="Thank you. A moderator will look at it."
        >
          <Button label="Done" onPress={onClose} />
        </EmptyState>
      }
      onClose={onClose}
    />
  );
}
