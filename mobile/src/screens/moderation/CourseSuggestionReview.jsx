import { useController, useForm } from 'react-hook-form';

import { DecisionFooter } from './DecisionFooter';
import { ReviewBody } from './ReviewBody';
import { TitleField } from './TitleField';
import { addEmptyOption, useCatalogueOptions } from '../../components/forms/catalogueOptions';
import { CourseCodeField } from '../../components/forms/CourseCodeField';
import { FormSelect } from '../../components/forms/FormFields';
import { RetryBanner } from '../../components/QueryStates';
import { isAwaitingDecision } from '../../lib/moderation';
import { ListRow, RowCard, Text, Toggle } from '../../ui';

const SEMESTER_OPTIONS = addEmptyOption('Not set', [
  { value: 'first', label: 'First semester' },
  { value: 'second', label: 'Second semester' },
]);

function CourseFields({ control }) {
  const { departmentOptions, levelOptions, loadError, reloadOptions } = useCatalogueOptions();
  const isGeneralField = useController({ control, name: 'isGeneral' }).field;
  return (
    <>
      <Text color="muted">
        A student couldn't find this course. Check that it exists, and isn't listed under another
        code.
      </Text>
      <CourseCodeField control={control} name="code" />
      <TitleField control={control} />
      <FormSelect
        control={control}
        name="departmentId"
        rules={{ required: 'Choose the department that teaches it.' }}
        label="Department"
        options={departmentOptions}
      />
      {loadError && <RetryBanner error={loadError} onRetry={reloadOptions} />}
      <FormSelect
        control={control}
        name="level"
        rules={{ required: 'Choose the level.' }}
        label="Level"
        options={levelOptions}
      />
      <FormSelect
        control={control}
        name="semester"
        label="Semester"
        placeholder="Not set"
        options={SEMESTER_OPTIONS}
      />
      <Toggle
        label="General course"
        description="Students of every faculty take it"
        isChecked={isGeneralField.value}
        onChange={isGeneralField.onChange}
      />
    </>
  );
}

export function CourseSuggestionReview({ query, decision }) {
  const { courseCode, title } = query.data.courseSuggestion;
  const { control, handleSubmit } = useForm({
    defaultValues: {
      code: courseCode,
      title: title ?? '',
      departmentId: null,
      level: null,
      semester: null,
      isGeneral: false,
    },
  });
  const choices = [
    {
      action: 'dismiss',
      label: 'Dismiss',
      variant: 'outlined',
      successText: 'Suggestion dismissed.',
      onPress: () => decision.mutate({ action: 'dismiss' }),
    },
    {
      action: 'addCourse',
      label: 'Add course',
      successText: 'Course added. Students can now upload to it.',
      onPress: handleSubmit((course) => decision.mutate({ action: 'addCourse', course })),
    },
  ];
  return (
    <>
      <ReviewBody query={query}>
        {isAwaitingDecision(query.data) ? (
          <CourseFields control={control} />
        ) : (
          <RowCard>
            <ListRow title={courseCode} subtitle={title} />
          </RowCard>
        )}
      </ReviewBody>
      <DecisionFooter query={query} decision={decision} choices={choices} />
    </>
  );
}
