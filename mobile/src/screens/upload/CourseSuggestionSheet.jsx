import { useForm } from 'react-hook-form';

import { CourseCodeField } from '../../components/forms/CourseCodeField';
import { FormTextField } from '../../components/forms/FormFields';
import { getErrorText } from '../../lib/errorText';
import { MAX_TITLE_LENGTH } from '../../lib/formLimits';
import { useCourseSuggestion } from '../../queries/uploads';
import { Button, InlineMessage, Sheet, Text } from '../../ui';

export function CourseSuggestionSheet({ onClose }) {
  const suggestion = useCourseSuggestion();
  const { control, handleSubmit } = useForm({ defaultValues: { courseCode: '', title: '' } });

  if (suggestion.isSuccess) {
    return (
      <Sheet
        title="Sent to the moderators"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Text>
          {`Once they add ${suggestion.data.courseCode}, it appears in the course list. Any pages you've added wait for you in My uploads.`}
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Tell us your course"
      onClose={onClose}
      footer={
        <>
          <InlineMessage text={getErrorText(suggestion.error)} />
          <Button
            label="Send to moderators"
            isBusy={suggestion.isPending}
            onPress={handleSubmit((values) => suggestion.mutate(values))}
          />
        </>
      }
    >
      <Text color="muted">Moderators check the code and add the course to the list.</Text>
      <CourseCodeField
        control={control}
        name="courseCode"
        hint="As it is printed on the paper, such as CSC 201."
      />
      <FormTextField
        control={control}
        name="title"
        label="Course title (optional)"
        autoCapitalize="words"
        maxLength={MAX_TITLE_LENGTH}
      />
    </Sheet>
  );
}
