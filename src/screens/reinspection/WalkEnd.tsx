import Camera from 'lucide-react-native/icons/camera';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileText from 'lucide-react-native/icons/file-text';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { formatCount } from '../../domain/formatQuantities';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface WalkEndProps {
  skippedCount: number;
  onCheckSkipped: () => void;
}

export function WalkEnd({ skippedCount, onCheckSkipped }: WalkEndProps): ReactElement {
  return (
    <ScrollBody>
      {skippedCount === 0 ? (
        <EmptyState
          icon={CheckCheck}
          tone="done"
          message="Everything is checked."
          detail="The report shows each finding before and after."
        />
      ) : (
        <EmptyState
          icon={ListTodo}
          message={`${formatCount(skippedCount, 'finding')} still to check.`}
          detail="The report lists what you leave as not checked."
          action={{ label: 'Check the rest', onPress: onCheckSkipped }}
        />
      )}
    </ScrollBody>
  );
}

export function WalkEndFooter({ visitId }: { visitId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Footer>
      <Button
        label="Add a new finding"
        icon={Camera}
        variant="secondary"
        onPress={() => navigation.navigate('Capture', { visitId })}
      />
      <Button
        label="Create report"
        icon={FileText}
        onPress={() => navigation.replace('ReportBuilder', { visitId })}
      />
    </Footer>
  );
}
