import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';

import { AnswerKeyCard } from './AnswerKeyCard';
import { MaterialActions } from './MaterialActions';
import { MaterialSkeleton, MaterialSummary } from './MaterialSummary';
import { ModeratorActions } from './ModeratorActions';
import { SolutionsCard } from './SolutionsCard';
import { ReportSheet } from '../../components/community/ReportSheet';
import { QueryBoundary, SavedCopyBanner } from '../../components/QueryStates';
import { useRequireAccount } from '../../components/useRequireAccount';
import { useIsModerator } from '../../context';
import { formatCount } from '../../lib/format';
import { formatMaterialType } from '../../lib/materials';
import { buildHref } from '../../lib/routes';
import { useDocument } from '../../queries/documents';
import {
  Banner,
  IconButton,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScrollArea,
  TopBar,
} from '../../ui';

function CourseLink({ material }) {
  const { course, courseMaterialCount, courseSessionCount } = material;
  const subtitle = courseMaterialCount
    ? `${formatCount(courseMaterialCount, 'material')} from ${formatCount(courseSessionCount, 'session')}`
    : course.title;
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon={GraduationCap} />}
        title={`Everything for ${course.code}`}
        subtitle={subtitle}
        onPress={() => router.navigate(`/courses/${course.id}`)}
      />
    </RowCard>
  );
}

export function MaterialScreen() {
  const { id } = useLocalSearchParams();
  const query = useDocument({ kind: 'material', id });
  const isModerator = useIsModerator();
  const requireAccount = useRequireAccount();
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);

  function shareSolution() {
    requireAccount(() => router.navigate(buildHref('/solutions/new', { materialId: id })));
  }

  return (
    <Screen>
      <TopBar
        title={query.data ? formatMaterialType(query.data.type) : 'Material'}
        actions={
          query.data?.status === 'approved' && (
            <IconButton
              icon={Flag}
              label="Report"
              onPress={() => requireAccount(() => setIsReportSheetOpen(true))}
            />
          )
        }
      />
      <QueryBoundary query={query} skeleton={<MaterialSkeleton />}>
        {(material) => (
          <ScrollArea onRefresh={query.refetch}>
            <SavedCopyBanner query={query} />
            {Boolean(material.rejectReason) && <Banner tone="error" text={material.rejectReason} />}
            <MaterialSummary material={material} />
            <MaterialActions material={material} />
            <AnswerKeyCard material={material} />
            <SolutionsCard material={material} onShare={shareSolution} />
            <CourseLink material={material} />
            {isModerator && <ModeratorActions material={material} />}
          </ScrollArea>
        )}
      </QueryBoundary>
      {isReportSheetOpen && (
        <ReportSheet
          targetType="material"
          targetId={id}
          onClose={() => setIsReportSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
