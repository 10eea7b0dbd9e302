import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ReportProfileRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      icon={Building2}
      label="Report details and logo"
      onPress={() => navigation.navigate('ReportProfile')}
    />
  );
}
