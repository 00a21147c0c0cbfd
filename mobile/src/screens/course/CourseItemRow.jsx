import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { MaterialRow } from '../../components/documents/MaterialRow';
import { SolutionRow } from '../../components/documents/SolutionRow';
import { formatCount, joinDetails } from '../../lib/format';
import { buildHref } from '../../lib/routes';
import { createStylesHook, Icon, LinkButton, ListRow } from '../../ui';

function MissingSessionRow({ course, sessionYear, navigateWithAccount }) {
  const styles = useStyles();
  const prefill = { courseCode: course.code, type: 'past_question', sessionYear };
  return (
    <ListRow
      leading={
        <View style={styles.emptyThumbnail}>
          <Icon icon={Plus} size={16} color="icon" />
        </View>
      }
      title={sessionYear}
      subtitle="Nobody has shared this yet"
      trailing={
        <>
          <LinkButton
            label="Ask"
            aria-label={`Ask for ${sessionYear}`}
            onPress={() => navigateWithAccount(buildHref('/requests/new', prefill))}
          />
          <LinkButton
            label="Upload"
            aria-label={`Upload ${sessionYear}`}
            onPress={() => navigateWithAccount(buildHref('/uploads/new', prefill))}
          />
        </>
      }
    />
  );
}

export function CourseItemRow({ course, item, navigateWithAccount }) {
  if (item.kind === 'missingSession') {
    return (
      <MissingSessionRow
        course={course}
        sessionYear={item.sessionYear}
        navigateWithAccount={navigateWithAccount}
      />
    );
  }
  const pageCountLabel = formatCount(item.pageCount, 'page');
  if (item.kind === 'solution') {
    return (
      <SolutionRow
        solution={item}
        subtitle={joinDetails(item.sessionYear, pageCountLabel, 'free')}
      />
    );
  }
  const hasOwnTitle = item.title !== course.title;
  const [title, detail] =
    item.type === 'past_question'
      ? [item.sessionYear, hasOwnTitle && item.title]
      : [item.title, item.sessionYear];
  return (
    <MaterialRow material={item} title={title} subtitle={joinDetails(detail, pageCountLabel)} />
  );
}

const useStyles = createStylesHook((colors) => ({
  emptyThumbnail: {
    width: 44,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: 6,
  },
}));
