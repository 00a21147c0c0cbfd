import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CourseSuggestionSheet } from './CourseSuggestionSheet';
import { addEmptyOption, useCatalogueOptions } from '../../components/forms/catalogueOptions';
import { FieldPair } from '../../components/forms/FieldPair';
import { FormSelect } from '../../components/forms/FormFields';
import { useCourseDropdown } from '../../components/forms/useCourseDropdown';
import { RetryBanner } from '../../components/QueryStates';
import { joinDetails } from '../../lib/format';
import { useCourseList } from '../../queries/courses';
import { Button, Card, SectionHeader, Select, spacing } from '../../ui';

/** Returns the picked course, or looks up a code that the route prefilled. */
function useSelectedCourse(courseCode, pickedCourse) {
  const isEnabled = courseCode !== null && pickedCourse === null;
  const { data } = useCourseList({ q: courseCode }, { isEnabled });
  return pickedCourse ?? data?.items.find(({ code }) => code === courseCode);
}

function FilterFields({ values, onChange }) {
  const options = useCatalogueOptions(values.faculty);

  function renderSelect(name, label, selectOptions) {
    return (
      <Select
        label={label}
        placeholder={`Any ${name}`}
        options={addEmptyOption(`Any ${name}`, selectOptions)}
        value={values[name]}
        onChange={(value) => onChange(name, value)}
      />
    );
  }

  return (
    <>
      {options.loadError && (
        <RetryBanner error={options.loadError} onRetry={options.reloadOptions} />
      )}
      {renderSelect('faculty', 'Faculty', options.facultyOptions)}
      <FieldPair>
        {renderSelect('department', 'Department', options.departmentOptions)}
        {renderSelect('level', 'Level', options.levelOptions)}
      </FieldPair>
    </>
  );
}

/**
 * Faculty, department and level show those of the selected course. Only the `filters` that the
 * student set narrow the picker, so a wrongly picked course does not hide the right one.
 */
export function CourseCard({ form: { control, setValue } }) {
  const [isSuggesting, setIsSuggesting] = useState(false);
  const { courseCode, pickedCourse, filters } = useWatch({ control });
  const course = useSelectedCourse(courseCode, pickedCourse);
  const dropdownProps = useCourseDropdown({ filters });
  const displayedFilters = course
    ? { faculty: course.facultyId, department: course.departmentId, level: course.level }
    : filters;

  function updateFilter(name, value) {
    if (value === displayedFilters[name]) {
      return;
    }
    const department = name === 'faculty' ? null : displayedFilters.department;
    setValue('filters', { ...displayedFilters, department, [name]: value });
    setValue('courseCode', null);
    setValue('pickedCourse', null);
  }

  return (
    <Card>
      <SectionHeader title="Which course?" />
      <FilterFields values={displayedFilters} onChange={updateFilter} />
      <FormSelect
        {...dropdownProps}
        control={control}
        name="courseCode"
        rules={{ required: 'Choose the course.' }}
        label="Course"
        placeholder="Search by code or title"
        valueLabel={joinDetails(courseCode, course?.title)}
        onChange={(_code, option) => setValue('pickedCourse', option.course)}
      />
      <Button
        label="My course isn't listed"
        variant="text"
        size="small"
        onPress={() => setIsSuggesting(true)}
        style={styles.suggestionButton}
      />
      {isSuggesting && <CourseSuggestionSheet onClose={() => setIsSuggesting(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ suggestionButton: { marginVertical: -spacing.sm } });
