import { addEmptyOption } from '../../components/forms/catalogueOptions';
import { useCourseDropdown } from '../../components/forms/useCourseDropdown';
import { useRequireAccount } from '../../components/useRequireAccount';
import { REQUEST_STATES } from '../../lib/requests';
import { useUnreadCounts } from '../../queries/unread';
import { Chip, ChipRow, SelectChip } from '../../ui';

function ToggleChip({ isActive, ...chipProps }) {
  return <Chip {...chipProps} role="checkbox" aria-checked={isActive} isActive={isActive} />;
}

/** `onChange` receives the filters that changed. */
export function FeedFilters({ filters: { course, state, isMine, isUnread }, onChange }) {
  const courseDropdown = useCourseDropdown({ emptyOptionLabel: 'All courses' });
  const requireAccount = useRequireAccount();
  const { requestCount } = useUnreadCounts();
  return (
    <ChipRow>
      {(requestCount > 0 || isUnread) && (
        <ToggleChip
          label={`New (${requestCount})`}
          isActive={isUnread}
          onPress={() => onChange({ isUnread: !isUnread })}
        />
      )}
      <SelectChip
        {...courseDropdown}
        label="Course"
        placeholder="All courses"
        value={course}
        valueLabel={course}
        onChange={(value) => onChange({ course: value })}
      />
      <SelectChip
        label="Status"
        placeholder="Any status"
        options={addEmptyOption('Any status', REQUEST_STATES)}
        value={state}
        onChange={(value) => onChange({ state: value })}
      />
      <ToggleChip
        label="Mine"
        isActive={isMine}
        onPress={() =>
          isMine ? onChange({ isMine: false }) : requireAccount(() => onChange({ isMine: true }))
        }
      />
    </ChipRow>
  );
}
