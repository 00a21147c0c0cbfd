import { router } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MyCoursesSheet } from './MyCoursesSheet';
import { useAppStore } from '../../context';
import { formatCount } from '../../lib/format';
import {
  Card,
  Column,
  IconTile,
  LinkButton,
  ListRow,
  Row,
  RowCard,
  SectionHeader,
  spacing,
  Text,
} from '../../ui';

function CourseGrid({ courses, onEdit }) {
  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader
        title="My courses"
        action={<LinkButton label="Edit" aria-label="Edit my courses" onPress={onEdit} />}
      />
      <Row gap="sm" isWrapping style={styles.grid}>
        {courses.map((course) => (
          <Card
            key={course.id}
            onPress={() => router.navigate(`/courses/${course.id}`)}
            style={styles.tile}
          >
            <Text variant="bodyStrong">{course.code}</Text>
            <Text variant="small">{formatCount(course.materialCount, 'material')}</Text>
          </Card>
        ))}
      </Row>
    </Column>
  );
}

export function MyCourses() {
  const courses = Object.values(useAppStore('pinnedCourses', (state) => state.coursesById));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {courses.length > 0 ? (
        <CourseGrid courses={courses} onEdit={() => setIsEditing(true)} />
      ) : (
        <RowCard>
          <ListRow
            leading={<IconTile icon={Pin} />}
            title="Add your courses"
            subtitle="Keep this semester's papers one tap away"
            onPress={() => setIsEditing(true)}
          />
        </RowCard>
      )}
      {isEditing && <MyCoursesSheet courses={courses} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
});
