import PinOff from 'lucide-react-native/icons/pin-off';
import { View } from 'react-native';

import { useCourseDropdown } from '../../components/forms/useCourseDropdown';
import { useAppStore } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { pinCourseById } from '../../operations/pinCourse';
import { useOperation } from '../../queries/useOperation';
import { Button, IconButton, ListRow, Select, Sheet, Spinner } from '../../ui';

export function MyCoursesSheet({ courses, onClose }) {
  const unpinCourse = useAppStore('pinnedCourses', (state) => state.unpinCourse);
  const courseDropdown = useCourseDropdown();
  const pinMutation = useOperation(pinCourseById);
  return (
    <Sheet title="My courses" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Select
        {...courseDropdown}
        label="Add a course"
        placeholder="Choose a course"
        hint="Pinned courses show on Home and open offline."
        error={getErrorText(pinMutation.error)}
        onChange={(_code, { course }) => pinMutation.mutate(course.id)}
      />
      <View>
        {courses.map((course) => (
          <ListRow
            key={course.id}
            title={course.code}
            subtitle={course.title}
            trailing={
              <IconButton
                icon={PinOff}
                label={`Unpin ${course.code}`}
                onPress={() => unpinCourse(course.id)}
              />
            }
          />
        ))}
      </View>
      {pinMutation.isPending && <Spinner label="Adding the course" />}
    </Sheet>
  );
}
