import { Redirect, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { ModerationScreen } from './ModerationScreen';
import { TitleField } from './TitleField';
import { CourseSelect, SessionSelect, TypeSelect } from '../../components/forms/MaterialSelects';
import { PriceField } from '../../components/forms/PriceField';
import { QueryBoundary } from '../../components/QueryStates';
import { describeDocument } from '../../lib/documents';
import { getErrorText } from '../../lib/errorText';
import { getEditableValues, getItemDocument } from '../../lib/moderation';
import { parsePriceNaira } from '../../lib/prices';
import { getReviewHref } from '../../lib/routes';
import { useUpdateSubmission } from '../../queries/decisions';
import { useModerationItem } from '../../queries/moderation';
import { Button, goBack, InlineMessage, ScreenFooter, ScrollArea, TopBar } from '../../ui';

function SubmissionForm({ submissionId, defaultValues }) {
  const { control, handleSubmit, formState } = useForm({ defaultValues });
  const { dirtyFields, isDirty } = formState;
  const updateMutation = useUpdateSubmission(submissionId);

  // Sending only the changed fields keeps another moderator's corrections to the others.
  function saveChanges(values) {
    const changes = Object.keys(dirtyFields).map((name) => [
      name,
      name === 'priceNaira' ? parsePriceNaira(values[name]) : values[name],
    ]);
    updateMutation.mutate(Object.fromEntries(changes), { onSuccess: () => goBack() });
  }

  return (
    <>
      <ScrollArea gap="lg">
        {'title' in defaultValues && <TitleField control={control} />}
        {'courseCode' in defaultValues && <CourseSelect control={control} />}
        {'type' in defaultValues && <TypeSelect control={control} />}
        {'sessionYear' in defaultValues && <SessionSelect control={control} />}
        {'priceNaira' in defaultValues && (
          <PriceField
            control={control}
            hint="Change it in the store consoles too. The stores set what students pay."
          />
        )}
      </ScrollArea>
      <ScreenFooter>
        <InlineMessage text={getErrorText(updateMutation.error)} />
        <Button
          label="Save"
          size="large"
          isDisabled={!isDirty}
          isBusy={updateMutation.isPending}
          onPress={handleSubmit(saveChanges)}
        />
      </ScreenFooter>
    </>
  );
}

function SubmissionEditor() {
  const { id } = useLocalSearchParams();
  const query = useModerationItem(id);
  const document = query.data && getItemDocument(query.data);
  const editableValues = document && getEditableValues(document);
  return (
    <>
      <TopBar
        title={document?.kind === 'key' ? 'Edit price' : 'Edit details'}
        subtitle={document && describeDocument(document).title}
      />
      <QueryBoundary query={query}>
        {() =>
          editableValues ? (
            <SubmissionForm submissionId={document.id} defaultValues={editableValues} />
          ) : (
            <Redirect href={getReviewHref(id)} />
          )
        }
      </QueryBoundary>
    </>
  );
}

export function EditSubmissionScreen() {
  return (
    <ModerationScreen>
      <SubmissionEditor />
    </ModerationScreen>
  );
}
