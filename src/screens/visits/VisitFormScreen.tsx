import type { ReactElement } from 'react';

import { RecordScreenBoundary } from '../../components/findings/RecordScreenBoundary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVisit } from '../../hooks/useVisits';
import type { RootScreenProps } from '../../navigation/routes';
import { createVisit } from '../../services/visits/createVisit';
import { editVisit } from '../../services/visits/editVisit';
import { VisitForm } from './VisitForm';

export function VisitFormScreen({ route }: RootScreenProps<'VisitForm'>): ReactElement {
  return route.params ? <EditVisitForm visitId={route.params.visitId} /> : <NewVisitForm />;
}

function NewVisitForm(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <VisitForm
      visit={null}
      saveVisit={createVisit}
      onSaved={(visit) => navigation.replace('VisitDetail', { visitId: visit.id })}
    />
  );
}

function EditVisitForm({ visitId }: { visitId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RecordScreenBoundary query={useVisit(visitId)} recordName="visit">
      {(visit) => (
        <VisitForm
          visit={visit}
          saveVisit={(context, input) => editVisit(context, visitId, input)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </RecordScreenBoundary>
  );
}
