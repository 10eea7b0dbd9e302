import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { RecordScreenBoundary } from '../../components/findings/RecordScreenBoundary';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Footer } from '../../components/ui/Footer';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useVisit } from '../../hooks/useVisits';
import type { RootScreenProps } from '../../navigation/routes';
import { VisitFindingList } from './VisitFindingList';
import { VisitMenu } from './VisitMenu';

export function VisitDetailScreen({ route, navigation }: RootScreenProps<'VisitDetail'>): ReactElement {
  const { visitId } = route.params;
  return (
    <RecordScreenBoundary query={useVisit(visitId)} recordName="visit">
      {(visit) => (
        <Screen
          footer={
            <Footer>
              <ButtonRow>
                <Button
                  label="Report"
                  icon={FileText}
                  variant="secondary"
                  onPress={() => navigation.navigate('ReportBuilder', { visitId })}
                />
                <Button
                  label="Add finding"
                  icon={Camera}
                  onPress={() => navigation.navigate('Capture', { visitId })}
                />
              </ButtonRow>
            </Footer>
          }
        >
          <ScreenHeader right={<VisitMenu visit={visit} />} />
          <VisitFindingList visit={visit} />
        </Screen>
      )}
    </RecordScreenBoundary>
  );
}
