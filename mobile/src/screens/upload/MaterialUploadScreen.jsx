import { CourseCard } from './CourseCard';
import { UploadFlow } from './UploadFlow';
import { useUploadTarget } from './useUploadTarget';
import { listSessionOptions } from '../../components/forms/catalogueOptions';
import { FieldPair } from '../../components/forms/FieldPair';
import { FormTextField } from '../../components/forms/FormFields';
import { SessionSelect, TypeSelect } from '../../components/forms/MaterialSelects';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { AccountGate } from '../../components/Gates';
import { MAX_TITLE_LENGTH } from '../../lib/formLimits';
import { MATERIAL_TYPES } from '../../lib/materials';
import { Banner, Card, Screen, SectionHeader, TopBar } from '../../ui';

function findOptionValue(options, value) {
  return options.find((option) => option.value === value)?.value;
}

function getDefaultValues({ courseCode = null, type, sessionYear, title = '' }) {
  return {
    filters: { faculty: null, department: null, level: null },
    pickedCourse: null,
    courseCode,
    type: findOptionValue(MATERIAL_TYPES, type) ?? 'past_question',
    sessionYear: findOptionValue(listSessionOptions(), sessionYear) ?? null,
    title,
  };
}

function DetailsCard({ control }) {
  return (
    <Card>
      <SectionHeader title="What is it?" />
      <FieldPair>
        <TypeSelect control={control} />
        <SessionSelect control={control} rules={{ required: 'Choose the session.' }} />
      </FieldPair>
      <FormTextField
        control={control}
        name="title"
        label="Title (optional)"
        hint="Leave it empty to use the course title."
        maxLength={MAX_TITLE_LENGTH}
      />
    </Card>
  );
}

function MaterialForm({ target }) {
  const form = useDraftForm(target.href, getDefaultValues(target.params));
  const { requestId } = target.params;

  function buildFields({ courseCode, type, sessionYear, title }) {
    return { courseCode, type, sessionYear, title: title.trim(), requestId };
  }

  return (
    <UploadFlow
      target={target}
      form={form}
      buildFields={buildFields}
      header={
        requestId && (
          <Banner tone="primary" text="Once approved, it's posted as your reply to the request." />
        )
      }
    >
      <CourseCard form={form} />
      <DetailsCard control={form.control} />
    </UploadFlow>
  );
}

export function MaterialUploadScreen() {
  const target = useUploadTarget('material');
  return (
    <Screen>
      <TopBar title="Upload" subtitle="Share a past question or your notes" />
      <AccountGate message="Uploads are credited to you, so you need an account.">
        <MaterialForm key={target.href} target={target} />
      </AccountGate>
    </Screen>
  );
}
