import type { ReactElement } from 'react';

import { RecordScreenBoundary } from '../../components/findings/RecordScreenBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { VoiceNoteSection } from '../../components/voice/VoiceNoteSection';
import { useFindingDetail } from '../../hooks/useFindings';
import type { RootScreenProps } from '../../navigation/routes';
import { FindingFieldRows } from './FindingFieldRows';
import { FindingHistory } from './FindingHistory';
import { FindingMenu } from './FindingMenu';
import { FollowUpRows } from './FollowUpRows';
import { NoteField } from './NoteField';
import { PhotoCarousel } from './PhotoCarousel';
import { ReviewedFooter } from './ReviewedFooter';

export function FindingDetailScreen({ route }: RootScreenProps<'FindingDetail'>): ReactElement {
  return (
    <RecordScreenBoundary query={useFindingDetail(route.params.findingId)} recordName="finding">
      {({ finding, visit, photos }) => (
        // The key keeps one finding's unsaved text from reaching another when the route's parameter changes.
        <Screen key={finding.id} footer={<ReviewedFooter finding={finding} />}>
          <ScreenHeader
            title={`Finding #${finding.sequenceNumber}`}
            right={<FindingMenu finding={finding} />}
          />
          <ScrollBody>
            <PhotoCarousel
              findingId={finding.id}
              photos={photos.filter((photo) => photo.reinspectionResultId === null)}
            />
            <NoteField finding={finding} />
            <VoiceNoteSection finding={finding} />
            <FindingFieldRows finding={finding} />
            <FollowUpRows finding={finding} />
            <FindingHistory finding={finding} visit={visit} photos={photos} />
          </ScrollBody>
        </Screen>
      )}
    </RecordScreenBoundary>
  );
}
