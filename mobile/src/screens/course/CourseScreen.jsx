import { useLocalSearchParams } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet, View } from 'react-native';

import { CourseItemRow } from './CourseItemRow';
import { DownloadPastQuestions } from './DownloadPastQuestions';
import { QueryBoundary, SavedCopyBanner } from '../../components/QueryStates';
import { useNavigateWithAccount } from '../../components/useRequireAccount';
import { useAppStore, useDependencies } from '../../context';
import { listCourseRows } from '../../lib/courseSections';
import { formatCount, joinDetails } from '../../lib/format';
import { pinCourse } from '../../operations/pinCourse';
import { useCourse } from '../../queries/courses';
import { CardSegment, IconButton, List, Screen, spacing, Text, TopBar } from '../../ui';

function PinButton({ course }) {
  const dependencies = useDependencies();
  const isPinned = useAppStore('pinnedCourses', (state) => course.id in state.coursesById);
  const unpinCourse = useAppStore('pinnedCourses', (state) => state.unpinCourse);
  if (isPinned) {
    return (
      <IconButton
        icon={Pin}
        label="Unpin from Home"
        color="primary"
        isFilled
        onPress={() => unpinCourse(course.id)}
      />
    );
  }
  return (
    <IconButton icon={Pin} label="Pin to Home" onPress={() => pinCourse(dependencies, course)} />
  );
}

function CourseSummary({ course }) {
  const { title, formerCodes, materialCount } = course;
  return (
    <View>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="small">
        {joinDetails(
          formerCodes.length > 0 && `Formerly ${formerCodes.join(', ')}`,
          formatCount(materialCount, 'material'),
        )}
      </Text>
    </View>
  );
}

export function CourseScreen() {
  const { id } = useLocalSearchParams();
  const navigateWithAccount = useNavigateWithAccount();
  const query = useCourse(id);
  const course = query.data;

  function renderRow({ item, sectionTitle, isFirst, isLast }) {
    return (
      <View style={isLast && styles.lastRow}>
        <CardSegment title={sectionTitle} isFirst={isFirst} isLast={isLast}>
          <CourseItemRow course={course} item={item} navigateWithAccount={navigateWithAccount} />
        </CardSegment>
      </View>
    );
  }

  return (
    <Screen>
      <TopBar
        title={course?.code ?? 'Course'}
        subtitle={
          course &&
          joinDetails(course.departmentName, course.semester && `${course.semester} semester`)
        }
        actions={course && <PinButton course={course} />}
      />
      <QueryBoundary query={query}>
        {() => (
          <List
            variant="plain"
            items={listCourseRows(course)}
            getKey={({ item }) => item.id}
            getItemType={({ item }) => item.kind}
            renderItem={renderRow}
            onRefresh={query.refetch}
            header={
              <>
                <SavedCopyBanner query={query} />
                <CourseSummary course={course} />
                <DownloadPastQuestions course={course} />
              </>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ lastRow: { paddingBottom: spacing.md } });
